/** The emulator runs triggers one at a time, so bulk writes go far quicker with them off. */
export async function withoutTriggers({ ports }, work) {
  const turn = (way) =>
    fetch(`http://127.0.0.1:${ports.hub}/functions/${way}BackgroundTriggers`, { method: 'PUT' });
  await turn('disable');
  try {
    return await work();
  } finally {
    await turn('enable');
  }
}
