const phone = new URLSearchParams(window.location.search).get('phone');

/** The name under which this phone keeps something. `/app?phone=2` is a second phone on the same origin. */
export const onThisPhone = (name: string): string =>
  phone ? `${name}-${phone}` : name;
