import fc from 'fast-check'

type Container = Record<string, unknown>

function listMembers(value: unknown): [Container, string][] {
  if (typeof value !== 'object' || value === null) return []
  return Object.entries(value).flatMap(([key, member]): [Container, string][] => [
    [value as Container, key],
    ...listMembers(member),
  ])
}

const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(undefined, -1, 0, 0.5, 1e300, 2 ** 53 - 1, '', '../x', '__proto__', 'defaults'),
  fc.constantFrom('tombstone', 'profile', "'; DROP TABLE recordings; --", '\u0000\ud800')
)

/** Generates functions that damage a JSON text: they cut it short, or replace one member. */
export const jsonMutationArbitrary: fc.Arbitrary<(text: string) => string> = fc
  .record({ position: fc.noBias(fc.nat()), replacement: replacementArbitrary, kind: fc.nat(9) })
  .map(({ position, replacement, kind }) => (text) => {
    if (kind === 9) return text.slice(0, position % text.length)
    const value: unknown = JSON.parse(text)
    const members = listMembers(value)
    const [container, key] = members[position % members.length] as [Container, string]
    container[key] = replacement
    return JSON.stringify(value)
  })
