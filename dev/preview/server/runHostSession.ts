import { join } from 'node:path'
import { createBirpc } from 'birpc'
import type { WebSocket } from 'ws'
import { createHostServices } from '@dev/host/createHostServices'
import type { ClientFunctions, ServerFunctions, ServiceCall } from '../rpc/protocol'
import { deserializeMessage, serializeMessage } from '../rpc/serialization'
import { assertCallIsConfined } from './assertCallIsConfined'

type Method = (...args: unknown[]) => Promise<unknown>

/**
 * Serves one page's calls until `socket` closes. Then cancels the page's tasks, and resolves once
 * they have all settled and the database is closed.
 */
export async function runHostSession(socket: WebSocket, rootDirectory: string): Promise<void> {
  const services = createHostServices(rootDirectory)
  const taskControllers = new Map<number, AbortController>()
  const pendingCalls = new Set<Promise<unknown>>()

  async function callService(call: ServiceCall): Promise<unknown> {
    assertCallIsConfined(call, rootDirectory)
    const { serviceName, methodName, args, task } = call
    const service = services[serviceName]
    const method: Method | undefined = Reflect.get(service, methodName)
    if (!method) throw new Error(`${serviceName} has no method "${methodName}"`)

    if (task) {
      const controller = new AbortController()
      taskControllers.set(task.id, controller)
      args[task.argumentIndex] = {
        signal: controller.signal,
        onProgress: (fraction: number) => void client.reportProgress(task.id, fraction),
      }
    }
    const result = method.apply(service, args)
    pendingCalls.add(result)
    try {
      return await result
    } finally {
      pendingCalls.delete(result)
      if (task) taskControllers.delete(task.id)
    }
  }

  const client = createBirpc<ClientFunctions, ServerFunctions>(
    {
      callService,
      cancelTask: (taskId) => taskControllers.get(taskId)?.abort(),
      describeHost: () => ({
        dataDirectory: services.fileSystem.dataDirectory,
        cacheDirectory: services.fileSystem.cacheDirectory,
        cloudDirectory: join(rootDirectory, 'cloud'),
      }),
    },
    {
      post: (data) => socket.send(data),
      on: (listener) => socket.on('message', listener),
      serialize: serializeMessage,
      deserialize: deserializeMessage,
      eventNames: ['reportProgress'],
    }
  )

  socket.binaryType = 'arraybuffer'
  socket.resume()
  await new Promise((resolve) => socket.once('close', resolve))
  taskControllers.forEach((controller) => controller.abort())
  await Promise.allSettled(pendingCalls)
  services.database.close()
}
