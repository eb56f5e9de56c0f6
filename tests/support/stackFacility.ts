import type { Stack } from './stack';

export async function findFacility(
  stack: Stack,
  code: string,
): Promise<{ id: string; name: string }> {
  const [facility] = await stack.query<{ id: string; name: string }>(
    'SELECT id, name FROM facilities WHERE code = $1',
    [code],
  );
  if (!facility) throw new Error(`The stack has no facility with code ${code}`);
  return facility;
}
