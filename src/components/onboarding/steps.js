import { NearbyIllustration, OverviewIllustration, RemindersIllustration } from './illustrations';

/** `serviceName` is the service whose permission the step's button requests. */
export const ONBOARDING_STEPS = [
  {
    Illustration: OverviewIllustration,
    title: 'Add, view, use',
    message:
      'Add your bank, insurer, employer or a shop. View what they offer you, then use it before it ends.',
    actionLabel: 'Get started',
  },
  {
    Illustration: RemindersIllustration,
    title: 'Hear about it before it ends',
    message:
      "We'll remind you 5 days and 1 day before a benefit runs out, and never in your quiet hours.",
    actionLabel: 'Turn on reminders',
    serviceName: 'notifications',
  },
  {
    Illustration: NearbyIllustration,
    title: 'Find benefits nearby',
    message:
      'See where to use them. Your location is used only while Nearby is open, and never stored.',
    actionLabel: 'Turn on location',
    serviceName: 'location',
  },
];
