const PAYWALL_HEADLINES = {
  styles: 'Train every style',
  levels: 'Walk the whole path',
  library: 'Learn every technique',
  options: 'Make every round harder',
  customization: "Call it your gym's way",
  general: 'Get the whole gym',
};

/** The kind of lock that opened the Paywall. */
export type PaywallReason = keyof typeof PAYWALL_HEADLINES;

export function getPaywallHeadline(reason: string | undefined): string {
  return reason !== undefined && Object.hasOwn(PAYWALL_HEADLINES, reason)
    ? PAYWALL_HEADLINES[reason as PaywallReason]
    : PAYWALL_HEADLINES.general;
}
