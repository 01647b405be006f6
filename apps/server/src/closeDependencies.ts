import type { Dependencies } from './dependencies';

export async function closeDependencies({
  mailer,
  pushService,
  database,
}: Dependencies): Promise<void> {
  mailer.close();
  await pushService.close();
  await database.$client.end();
}
