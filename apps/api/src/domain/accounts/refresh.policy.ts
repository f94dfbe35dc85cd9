/**
 * What to do with a refresh token of this generation. The one before the current still works,
 * since the reply that replaced it may have been lost; an older one means that a copy is in use.
 */
export function judgeRefresh(presented: number, current: number): 'rotate' | 'repeat' | 'revoke' {
  if (presented === current) return 'rotate';
  return presented === current - 1 ? 'repeat' : 'revoke';
}
