import type { ReactElement } from 'react'

interface ControlSelectProps {
  /** In camel case; shown as separate words. */
  name: string
  options: readonly string[]
  value: string | undefined
  onChange: (value: string) => void
}

export function ControlSelect({
  name,
  options,
  value,
  onChange,
}: ControlSelectProps): ReactElement {
  return (
    <label>
      <span>{name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)}</span>
      <select
        value={value ?? options[0]}
        disabled={value === undefined}
        className={value === undefined || value === options[0] ? undefined : 'changed'}
        onChange={(event) => onChange(event.target.value)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  )
}
