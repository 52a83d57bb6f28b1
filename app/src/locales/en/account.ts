export const account = {
  welcome: {
    tagline: 'Snap a receipt. Watch the points pile up.',
    read: {
      title: 'Read on your phone',
      note: 'Items, discounts and tax add up to the yen.',
    },
    earn: {
      title: 'Points for keeping your book',
      note: 'The more days you register, the bigger the bonus.',
    },
    keep: {
      title: 'Never lost',
      note: 'Offline receipts are sent when you reconnect.',
    },
    membership:
      'Membership is required. You need a partner account and a loyalty card to link to it.',
    membershipOf:
      'Membership of {{programme}} is required. You need its partner account and a loyalty card to link to it.',
    signIn: 'Sign in with partner account',
    failed: 'Sign-in did not finish. Please try again.',
  },
  about: {
    title: 'About this app',
    open: 'Privacy and contact',
    privacy: 'Privacy notice',
    contact: 'Contact us',
    licences: 'Open-source licences',
    inBrowser: 'Opens in your browser',
    unopened: 'The browser did not open. The page is at this address:',
  },
  card: {
    title: 'Card link',
    replace: 'Replace your card',
    intro: 'Points from your receipts go to the card you link.',
    replaceIntro:
      'From now on, points will go to the new card. Those already earned stay with the old one.',
    programme: 'Loyalty card',
    number: 'Card number',
    hint: 'The 16 digits on your card. Spaces and hyphens are fine.',
    submit: 'Link card',
    linked: 'Your card is linked.',
    noCard: 'No card yet, or not registered?',
    register: 'Open the card registration page',
  },
};
