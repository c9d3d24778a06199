import { t } from 'i18next';
import { InvalidInputError } from '../../../core/errors.ts';
import type { ApiClient } from '../api/apiClient.ts';
import type { ServerInfo } from '../api/schema.ts';

/** Rejects with an InvalidInputError unless a Cuefinch server responds at the address of `api`. */
export async function verifyServer(api: ApiClient): Promise<ServerInfo> {
  const serverInfo = await api.get('/server').catch(() => null);
  if (!serverInfo?.edition) throw new InvalidInputError(t('auth.serverNotFound'));
  return serverInfo;
}
