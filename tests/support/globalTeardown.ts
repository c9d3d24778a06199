export default async function stopSharedServer(): Promise<void> {
  await Reflect.get(globalThis, 'stopTestServer')();
}
