import { once } from 'node:events'
import { createReadStream } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { extname, join } from 'node:path'
import { attachHostRpc, LOOPBACK_ADDRESS } from './hostModules'

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
}

/** Serves the built app page, and host services on `rootDirectory`, on a free port. */
export async function startAppServer(rootDirectory: string) {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url!, 'http://localhost')
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[extname(pathname)] ?? 'application/octet-stream'
    )
    createReadStream(join(process.env.APP_BUILD_DIRECTORY!, pathname))
      .on('error', () => response.writeHead(404).end())
      .pipe(response)
  })
  const disconnectPage = attachHostRpc(server, rootDirectory)
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening')

  async function stopServer() {
    await disconnectPage()
    server.close()
    server.closeAllConnections()
  }

  const { port } = server.address() as AddressInfo
  return { origin: `http://${LOOPBACK_ADDRESS}:${port}`, stopServer }
}
