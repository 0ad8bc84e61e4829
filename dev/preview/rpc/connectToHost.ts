import { createBirpc } from 'birpc'
import type { HostServices } from '@dev/host/hostServices'
import { type TaskOptions, throwIfAborted } from '@/services/task'
import type { ClientFunctions, HostServiceName, ServerFunctions } from './protocol'
import { deserializeMessage, serializeMessage } from './serialization'

function isTaskOptions(value: unknown): value is TaskOptions {
  return typeof value === 'object' && value !== null && ('signal' in value || 'onProgress' in value)
}

/** Returns proxies for the host's services. `socket` must be connecting. */
export async function connectToHost(
  socket: WebSocket
): Promise<HostServices & { cloudDirectory: string }> {
  socket.binaryType = 'arraybuffer'
  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve)
    socket.addEventListener('error', () => reject(new Error(`Cannot connect to ${socket.url}`)))
  })

  const runningTasks = new Map<number, TaskOptions>()
  let taskCount = 0
  const server = createBirpc<ServerFunctions, ClientFunctions>(
    { reportProgress: (taskId, fraction) => runningTasks.get(taskId)?.onProgress?.(fraction) },
    {
      // A disconnected page acts like a killed app: its calls never settle.
      post: (data) => socket.readyState === socket.OPEN && socket.send(data),
      on: (listener) => socket.addEventListener('message', (event) => listener(event.data)),
      serialize: serializeMessage,
      deserialize: deserializeMessage,
      eventNames: ['cancelTask'],
      timeout: -1,
    }
  )

  async function callService(
    serviceName: HostServiceName,
    methodName: string,
    args: unknown[]
  ): Promise<unknown> {
    const argumentIndex = args.findIndex(isTaskOptions)
    const options = args[argumentIndex]
    if (!isTaskOptions(options)) return server.callService({ serviceName, methodName, args })

    throwIfAborted(options.signal)
    const task = { id: ++taskCount, argumentIndex }
    const cancelTask = (): void => void server.cancelTask(task.id)
    runningTasks.set(task.id, options)
    options.signal?.addEventListener('abort', cancelTask)
    try {
      const plainArgs = args.with(argumentIndex, null)
      return await server.callService({ serviceName, methodName, args: plainArgs, task })
    } finally {
      options.signal?.removeEventListener('abort', cancelTask)
      runningTasks.delete(task.id)
    }
  }

  function createProxy<Name extends HostServiceName>(
    serviceName: Name,
    properties: Partial<HostServices[Name]> = {}
  ): HostServices[Name] {
    return new Proxy(properties, {
      get(target, name) {
        // Promises, JSON and React's development tools probe objects for these members.
        const isProbe = typeof name === 'symbol' || ['then', 'toJSON', '$$typeof'].includes(name)
        if (isProbe || name in target) return Reflect.get(target, name)
        return (...args: unknown[]) => callService(serviceName, name, args)
      },
    }) as HostServices[Name]
  }

  const { cloudDirectory, ...directories } = await server.describeHost()
  return {
    cloudDirectory,
    audioProcessor: createProxy('audioProcessor'),
    cipher: createProxy('cipher'),
    database: createProxy('database'),
    fileSystem: createProxy('fileSystem', directories),
    settingsStorage: createProxy('settingsStorage'),
    zipArchiver: createProxy('zipArchiver'),
  }
}
