import { ENDPOINTS } from '@kikicho/domain';
import { expect, it, vi } from 'vitest';
import { createApiClient, NetworkError } from '@/services/api/api-client';

const onUnauthorized = vi.fn();
const api = createApiClient({ apiUrl: '', token: 'token', onUnauthorized });
const mockResponse = (body, options) =>
  vi.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, options));

it('rejects a photo that was cut short', async () => {
  mockResponse('half', { headers: { 'content-length': '8' } });
  await expect(api.sendRequest(ENDPOINTS.downloadPhoto)).rejects.toThrow(NetworkError);
});

it("does not end the session on a captive portal's 401", async () => {
  mockResponse('<h1>Log in to Wi-Fi</h1>', { status: 401 });
  await expect(api.sendRequest(ENDPOINTS.getQuota)).rejects.toThrow(NetworkError);
  expect(onUnauthorized).not.toHaveBeenCalled();
});
