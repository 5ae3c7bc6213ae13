/** Calls `createService` on the first property read, so that its libraries and native module load on first use. */
export function deferService<Service extends object>(createService: () => Service): Service {
  let service: Service | undefined;
  return new Proxy({} as Service, { get: (_target, key) => (service ??= createService())[key as keyof Service] });
}
