import { rm } from 'node:fs/promises'
import type { IncomingMessage, Server } from 'node:http'
import { WebSocketServer } from 'ws'
import { ERASE_PARAMETER, RPC_PATH } from '../rpc/protocol'
import { runHostSession } from './runHostSession'

export const LOOPBACK_ADDRESS = '127.0.0.1'

function isOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  return [LOOPBACK_ADDRESS, 'localhost'].some(
    (hostname) => headers.origin === `http://${hostname}:${socket.localPort}`
  )
}

/**
 * Serves the host's services to the pages of `server`, one page at a time, as a phone runs one
 * instance of an app. Returns a function that disconnects the current page.
 */
export function attachHostRpc(server: Server, rootDirectory: string): () => Promise<void> {
  const socketServer = new WebSocketServer({ noServer: true })
  let lastSession = Promise.resolve()

  function disconnectPage(): Promise<void> {
    socketServer.clients.forEach((socket) => socket.terminate())
    return lastSession
  }

  server.on('upgrade', (request, stream, head) => {
    const url = new URL(request.url ?? '', 'http://localhost')
    if (url.pathname !== RPC_PATH) return
    if (!isOwnOrigin(request)) return void stream.end('HTTP/1.1 403 Forbidden\r\n\r\n')

    const previousSession = disconnectPage()
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      // The page's calls wait in the socket until the previous page's tasks have ended.
      socket.pause()
      socket.on('error', () => socket.terminate())
      lastSession = previousSession
        .then(async () => {
          if (url.searchParams.has(ERASE_PARAMETER)) {
            await rm(rootDirectory, { recursive: true, force: true })
          }
          if (socket.readyState === socket.OPEN) await runHostSession(socket, rootDirectory)
        })
        .catch((error) => {
          console.error(error)
          socket.terminate()
        })
    })
  })

  return disconnectPage
}
