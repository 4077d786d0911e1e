import { getPaywallHeadline } from './paywallReasons';

test.each([undefined, 'unknown', 'constructor'])(
  'reason %s gets the general headline',
  (reason) => {
    expect(getPaywallHeadline(reason)).toBe('Get the whole gym');
  },
);
