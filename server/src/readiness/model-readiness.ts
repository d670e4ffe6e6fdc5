import {
  estimateReadiness,
  type Locale,
  type Readiness,
  type ReadinessRequest,
  readinessSchema,
  requiresChilling,
} from '@kikicho/domain';
import type { ModelServerClient } from '../model-server/model-server-client';

// Shorter than the app's request timeout.
const MODEL_TIMEOUT_MS = 15_000;
const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', ko: 'Korean', ja: 'Japanese' };

function buildPrompt({ locale, ...bottle }: ReadinessRequest): string {
  return [
    'Judge whether this bottle of sake is ready to drink and whether to keep it chilled.',
    `Bottle: ${JSON.stringify(bottle)}`,
    `Typical brewery advice: ${estimateReadiness({ ...bottle, locale: 'en' }).reason}`,
    `Reply in JSON with verdict, chill and a reason of one or two sentences in ${LANGUAGE_NAMES[locale]}.`,
  ].join('\n');
}

export async function requestModelReadiness(
  modelServer: ModelServerClient,
  request: ReadinessRequest,
): Promise<Readiness> {
  const reply = await modelServer.requestJson({
    prompt: buildPrompt(request),
    replySchema: readinessSchema.omit({ source: true }),
    timeoutMs: MODEL_TIMEOUT_MS,
  });
  return { ...reply, chill: requiresChilling(request) ? 'chill' : reply.chill, source: 'model' };
}
