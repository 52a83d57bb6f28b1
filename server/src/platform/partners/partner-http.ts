import {describeError} from '../logging/describe-error';
import {PartnerFault} from './partner-fault';

interface Answer {
  status: number;
  body: unknown;
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** What the loyalty and review contracts have in common: JSON posts under a bearer key, with a time-out. */
export class PartnerHttp {
  constructor(
    private readonly label: string,
    private readonly partner: {url: string; apiKey: string},
    private readonly timeoutMs: number,
  ) {}

  async post(
    path: string,
    body: object,
    headers: Record<string, string>,
  ): Promise<Answer> {
    const signal = AbortSignal.timeout(this.timeoutMs);
    try {
      const response = await fetch(this.partner.url.replace(/\/$/, '') + path, {
        method: 'POST',
        headers: {
          ...headers,
          authorization: `Bearer ${this.partner.apiKey}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(body),
        // Following one could carry a card number to another host.
        redirect: 'manual',
        signal,
      });
      return {status: response.status, body: jsonIn(await response.text())};
    } catch (error) {
      throw new PartnerFault(
        signal.aborted
          ? `${this.label} did not answer within ${this.timeoutMs} ms`
          : `${this.label} could not be reached (${describeError(error)})`,
      );
    }
  }

  /** Resolves once the partner has it. The partner acts once per key, however often it is sent. */
  async deliver(path: string, key: string, body: object): Promise<void> {
    const {status} = await this.post(path, body, {'idempotency-key': key});
    if (status >= 300) {
      throw this.unexpected(status);
    }
  }

  unexpected(status: number): PartnerFault {
    return new PartnerFault(
      `${this.label} gave an unexpected answer with status ${status}`,
    );
  }
}
