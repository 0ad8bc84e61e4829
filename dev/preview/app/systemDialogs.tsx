import type { ComponentProps, ReactElement } from 'react'
import { createRoot } from 'react-dom/client'
import type { FileSystem } from '@/services/fileSystem'
import type { ConfirmationRequest, SharedFile } from '@/services/userInterface'
import { downloadFile, getFileName } from './browserFiles'

const CONFIRM_VALUE = 'confirm'

/** Shows a modal `<dialog>`, and resolves to the `value` of the button that closed it. */
function showDialog({ children, ...dialogProps }: ComponentProps<'dialog'>): Promise<string> {
  const container = document.body.appendChild(document.createElement('div'))
  const root = createRoot(container)
  return new Promise((resolve) => {
    root.render(
      <dialog
        {...dialogProps}
        ref={(dialog) => dialog?.showModal()}
        onClose={(event) => {
          resolve(event.currentTarget.returnValue)
          root.unmount()
          container.remove()
        }}
      >
        <form method="dialog">{children}</form>
      </dialog>
    )
  })
}

function showAlert(title: string, message: string, buttons: ReactElement): Promise<string> {
  return showDialog({
    role: 'alertdialog',
    'aria-label': title,
    children: (
      <>
        <h2>{title}</h2>
        <p>{message}</p>
        <footer>{buttons}</footer>
      </>
    ),
  })
}

export async function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const value = await showAlert(
    request.title,
    request.message,
    <>
      <button>{request.cancelLabel}</button>
      <button value={CONFIRM_VALUE} className={request.isDestructive ? 'destructive' : undefined}>
        {request.confirmLabel}
      </button>
    </>
  )
  return value === CONFIRM_VALUE
}

export async function showAppSettings(): Promise<void> {
  const message = 'A phone opens Tonewell’s system settings. Here, use the panel.'
  await showAlert('System settings', message, <button>OK</button>)
}

export async function showShareSheet(fileSystem: FileSystem, files: SharedFile[]): Promise<void> {
  await showDialog({
    className: 'share-sheet',
    'aria-label': 'System share sheet',
    children: (
      <>
        <h2>Share</h2>
        <ul>
          {files.map(({ path }) => (
            <li key={path}>
              {getFileName(path)}
              <button type="button" onClick={() => void downloadFile(fileSystem, path)}>
                Download
              </button>
            </li>
          ))}
        </ul>
        <footer>
          <button>Done</button>
        </footer>
      </>
    ),
  })
}
