/** Returns `service` with some members replaced. Unlike spreading, it also works on an RPC proxy. */
export function overrideMethods<Service extends object>(
  service: Service,
  overrides: Partial<Service>
): Service {
  return new Proxy(service, {
    get: (target, name) => Reflect.get(Object.hasOwn(overrides, name) ? overrides : target, name),
  })
}
