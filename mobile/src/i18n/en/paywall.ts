export const paywall = {
  title: 'Hookline Premium',
  pitch: 'Post as often as you like, wherever your audience is.',
  restriction: {
    postsGenerated: 'You’ve used today’s 3 free posts.\nYour idea is saved.',
    reelsExported: 'You’ve used today’s 3 free exports.\nYour reel is saved.',
    shadowbanChecks: 'You’ve used today’s free check.\nYour tags are still there.',
    network: 'Free covers your 3 main networks. Premium opens all 9.',
    premiumTool: 'This tool is part of Premium.',
    autopilotPosts: 'Free Autopilot keeps 3 posts planned at a time, and you have 3 coming up.',
    autopilotWeek: 'Free Autopilot plans 3 posts. Premium fills all 7 days.',
  },
  freeAlternative: {
    dailyLimit: 'Staying on Free? The limit resets at midnight.',
    network: 'Staying on Free? You can change your main networks in Settings.',
  },
  benefit: {
    posts: 'Unlimited posts and reels',
    autopilot: '7-day Autopilot',
    networks: 'All 9 networks',
    tools: 'Every tool',
  },
  period: { year: 'Yearly', month: 'Monthly' },
  price: { year: '{{price}} / year', month: '{{price}} / month' },
  saving: 'Save {{percent}}%',
  purchase: 'Get Premium',
  restore: 'Restore',
  unavailable: 'Can’t reach the store right now. Check your connection.',
  outcome: {
    purchased: 'Welcome to Premium',
    restored: 'Premium restored',
    pending:
      'Your purchase is waiting for approval. Premium starts as soon as the store confirms it.',
    failed: 'The purchase didn’t go through. Please try again.',
    nothingToRestore: 'This store account has no active subscription.',
    restoreFailed: 'Couldn’t check your purchases. Please try again.',
  },
  renewal: 'Renews automatically. Cancel any time.',
  terms: {
    link: 'Terms',
    title: 'Subscription terms',
    payment: 'Your store account is charged when you confirm the purchase.',
    renewal:
      'The subscription renews for the same period unless you cancel at least 24 hours before it ends.',
    cancellation:
      'Cancel in your store’s subscription settings. Premium lasts until the end of the period you paid for, and you keep all your posts.',
  },
};
