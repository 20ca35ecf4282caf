const LOST_REQUEST_RATE = 0.01;
const REPEATED_REQUEST_RATE = 0.03;
const LOST_RESPONSE_RATE = 0.03;

/** Sends each request to a random server instance, and loses or repeats some. */
export class FaultyNetwork {
  isFaulty = false;
  /** While true, a 5xx is expected. */
  isDatabaseRestarting = false;
  readonly counts = {requests: 0, lostRequests: 0, repeatedRequests: 0, lostResponses: 0, divergedRepeats: 0};
  readonly serverErrors = [];

  constructor(private readonly servers) {}

  async send(random, {method = 'GET', path, headers, body}) {
    const isHit = rate => this.isFaulty && random.nextFraction() < rate;
    const sendOnce = async () => {
      const response = await fetch(random.pickItem(this.servers).url + path, {
        method,
        headers,
        body,
        redirect: 'manual',
      });
      if (response.status >= 500 && !this.isDatabaseRestarting)
        this.serverErrors.push(`${response.status} ${method} ${path}`);
      return new Response(await response.text(), response);
    };

    this.counts.requests++;
    if (isHit(LOST_REQUEST_RATE)) this.throwFault('lostRequests');
    const isRepeated = method !== 'GET' && isHit(REPEATED_REQUEST_RATE);
    if (isRepeated) this.counts.repeatedRequests++;
    const [firstResponse, repeatResponse] = await Promise.all([sendOnce(), isRepeated ? sendOnce() : undefined]);
    if (isHit(LOST_RESPONSE_RATE)) this.throwFault('lostResponses');
    if (firstResponse.ok || !repeatResponse?.ok) return firstResponse;
    // A rule refused one copy, and then other tills' work let the second succeed.
    this.counts.divergedRepeats++;
    return repeatResponse;
  }

  private throwFault(kind) {
    this.counts[kind]++;
    throw new TypeError('Network request failed');
  }
}
