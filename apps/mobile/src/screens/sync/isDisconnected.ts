/** True for the connection states in which changes do not reach the server. */
export const isDisconnected = (connection: string): connection is 'offline' | 'trouble' =>
  connection === 'offline' || connection === 'trouble';
