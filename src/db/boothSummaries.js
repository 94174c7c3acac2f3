export function listBoothSummaries(connection) {
  return connection.getAll('SELECT id, name FROM booths ORDER BY created_at DESC');
}
