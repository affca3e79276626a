export const plans = {
  title: 'Your plan',
  tiers: {
    free: 'Free',
    monthly: 'Premium Monthly',
    lifetime: 'Premium Lifetime',
  },
  slotsInUse: 'Mare slots in use: %{usedCount} of %{limit}',
  unlimitedSlots: 'Unlimited mares. You have %{usedCount}.',
  extraSlots: {
    monthly: 'Extra slots included: %{extraSlots}',
    free: 'Extra slots waiting for a Monthly plan: %{extraSlots}',
  },
  premiumAdds: 'Premium adds',
  included: 'Included',
  cancellation:
    'Manage or cancel the subscription in your app store account. If it ends, nothing is deleted.',
  alwaysFree: 'Foaling timers and backup are always free.',
  headlines: {
    general: 'Foalward Premium',
    addMare: 'Room for another mare',
    unarchive: 'Make room to bring her back',
    readOnly: 'Keep all your mares editable',
  },
  benefits: {
    timeline: 'Full timeline with vaccination records',
    logHistory: 'Log history and milk calcium trend',
    photos: 'Photos, PDFs and birth certificate',
    foalNames: 'Growth month by month, and foal names',
  },
  loading: 'Asking the store for prices…',
  purchasing: 'Waiting for the store…',
  unavailable: {
    title: 'The store is not available',
    message:
      'Plans cannot be bought right now. Your current plan and your records stay as they are.',
  },
  products: {
    lifetime: {
      title: 'Lifetime',
      detail: 'Unlimited mares, pay once',
      buy: 'Buy Lifetime',
      terms: 'One payment of %{price}. No renewal.',
    },
    monthly: {
      title: 'Monthly',
      detail: '2 mares, renews every month',
      buy: 'Subscribe monthly',
      terms:
        '%{price} a month. Renews automatically unless you cancel in your store account at least 24 hours before.',
    },
    extraSlot: {
      title: 'Extra mare slot',
      detail: 'One more mare, no renewal',
      buy: 'Buy a mare slot',
      terms:
        'One payment of %{price}. It counts while Monthly is active. On a new phone it comes back with a code from support.',
    },
  },
  subscriberLifetimeTerms:
    'One payment of %{price}. Afterwards, cancel Monthly in your store account.',
  availability: {
    owned: 'Your current plan',
    notNeeded: 'Not needed with Lifetime',
    needsMonthly: 'With Monthly, no renewal',
  },
  outcomes: {
    purchased: 'Thank you! Your plan is updated.',
    cancelled: 'Purchase cancelled. Nothing has changed.',
    pending: 'The purchase is waiting for approval. It will unlock by itself.',
    failed: 'The purchase did not go through. Your plan is unchanged.',
    timedOut: 'The store has not answered. If the purchase completes, it will unlock by itself.',
    notSaved:
      'The purchase went through but could not be saved. Free some space and reopen the app.',
  },
  restore: {
    title: 'Restore purchases',
    done: 'Your plan is restored',
    nothingFound: 'This store account has no plan to restore.',
    failed: 'The store could not be reached. Your plan is unchanged.',
  },
  code: {
    title: 'Enter a code',
    rowDetail: 'Brings back extra mare slots',
    explanation:
      'The store cannot restore extra mare slots. Send your receipt to support, through Foalward’s page in the store, and you will get a code for them. Slots count on the Monthly plan.',
    label: 'Code from support',
    hint: 'Paste all of it. Spaces and line breaks do not matter.',
    redeem: 'Redeem code',
    redeemed: 'Your extra slots are back',
    errors: {
      empty: 'Paste the code first.',
      noPublicKey: 'This version of the app cannot check codes. Please tell support.',
      invalidCharacter:
        'The code has a character that does not belong. It uses only digits and the letters A to F.',
      invalidLength: 'Part of the code is missing or doubled. Copy all of it again.',
      invalidSignature:
        'This code is not valid. Check it for a typing mistake, or ask support for a new one.',
      redeemed: 'This code has already been used on this phone.',
    },
  },
  editable: {
    title: 'Editable mares',
    choose: 'Choose mares',
    explanation: {
      one: 'Your plan covers %{count} mare. The others stay readable, and nothing is deleted.',
      other: 'Your plan covers %{count} mares. The others stay readable, and nothing is deleted.',
    },
  },
};
