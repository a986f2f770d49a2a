import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Deal alert
hook: Treat yourself
hook: Good news for your wallet
hook: Here's the deal
hook: Love a bargain?
hook: ~Consider this your excuse
engage: Who's taking <me|us> up on it?
engage: Tempted?
soft_sell: Been waiting for a reason? This is it.
remark: Been waiting for a reason? This is it.
remark: Go on, treat yourself.
save: Save this so you don't miss the deal.
share: Share this with {audience}.
share: Send this to a friend who loves a deal.
tag: specialoffer`),

  launch: parseCategory(`
hook: Big news
hook: It's official
hook: The secret's out
hook: You heard it here first
hook: Ready for something new?
hook: ~Drumroll, please
engage: First impressions?
engage: What do you think?
soft_sell: <I|We> can't wait to hear what you think.
story: It feels so good to finally say it.
teach: Questions? Ask away in the comments.
remark: <I|We> can't wait to hear what you think.
remark: <I'm|We're> so excited about this one.
save: Save this so you don't miss it.
share: Share the news with {audience}.
share: Share the news with a friend.
fallbackTag: somethingnew`),

  restock: parseCategory(`
hook: Good news
hook: You'll want to see this
hook: Guess what?
hook: In case you've been waiting
hook: Ready when you are
engage: Who's been waiting for this?
engage: Who's first in line?
soft_sell: Come and get yours.
remark: Who's been waiting for this?
remark: Now's your chance.
save: Save this so you don't miss out.
share: Share this with {audience}.
share: Send this to a friend who's been waiting.`),

  lastChance: parseCategory(`
hook: Heads up
hook: Don't wait on this one
hook: Now's the time
hook: Before you miss it
hook: Quick reminder
engage: Who's getting in just in time?
soft_sell: <I'd|We'd> hate for you to miss out.
remark: <I'd|We'd> hate for you to miss out.
save: Save this so it doesn't slip your mind.
share: Send this to {audience} before it's too late.
share: Send this to your last-minute friend.`),

  product: parseCategory(`
hook: One for your list
hook: Take a look
hook: Just the thing
hook: Need an idea?
hook: In the spotlight
engage: Tempted?
engage: Who's this perfect for?
soft_sell: Interested? Message <me|us>.
remark: Sound like your kind of thing?
remark: Interested? Message <me|us>.
save: Save this so it's easy to find later.
share: Share this with {audience}.
share: Send this to a friend who'd love it.`),

  listing: parseCategory(`
hook: Could this be the one?
hook: On the market
hook: One for your shortlist
hook: Come take a look
hook: Ready to make a move?
engage: Could you see yourself here?
soft_sell: Message <me|us> to set up a viewing.
remark: Message <me|us> to set up a viewing.
save: Save this to your shortlist.
share: Send this to someone looking for a place.
fallbackTag: realestate
fallbackTag: property`),

  booking: parseCategory(`
hook: Been meaning to book?
hook: Grab a spot
hook: Looking for a spot?
hook: Good timing
hook: Here's your chance
engage: Any takers?
soft_sell: Message <me|us> to book.
remark: Message <me|us> to book.
remark: <I'd|We'd> love to fit you in.
save: Save this as your reminder to book.
share: Send this to a friend who's been meaning to book.
share: Share this with {audience}.
fallbackTag: booknow`),

  course: parseCategory(`
hook: Come join <me|us>
hook: Want in?
hook: Your turn to try
hook: There's a spot for you
hook: Up for something new?
engage: Who's joining <me|us>?
engage: Who's up for it?
soft_sell: Message <me|us> to reserve your spot.
story: <I'm|We're> really looking forward to it.
remark: <I'd|We'd> love to have you there.
save: Save this so you remember to sign up.
share: Send this to {audience}, then sign up together.
share: Send this to a friend and sign up together.
fallbackTag: learnsomethingnew`),

  event: parseCategory(`
hook: Mark your calendar
hook: Got plans?
hook: Coming up
hook: Don't miss it
hook: It's happening
engage: Who's coming?
soft_sell: Hope to see you there.
story: It's going to be a good one.
remark: Hope to see you there.
remark: Who's coming?
save: Save this so you have the date.
share: Send this to your plus-one.
share: Send this to {audience}, then make a plan.`),

  giveaway: parseCategory(`
hook: Feeling lucky?
hook: Giveaway time
hook: Want to win?
hook: It could be you
hook: Up for grabs
engage: Who's in?
soft_sell: Good luck, everyone.
remark: Good luck, everyone.
save: Save this so you remember to enter.
share: Share this with {audience}.
share: Send this to a friend who'd love to win.
fallbackTag: giveaway`),

  invitation: parseCategory(`
hook: You're invited
hook: Mark your calendar
hook: Join <me|us>
hook: Coming up
hook: Are you in?
hook: Something to look forward to
engage: Who's coming?
soft_sell: Hope to see you there.
remark: Hope to see you there.
save: Save this so you don't miss it.
share: Send this to {audience}, then make a plan.
share: Send this to your plus-one.
fallbackTag: thingstodo
fallbackTag: whatson`),

  goods: parseCategory(`
hook: Take a look
hook: One for your list
hook: This might be just your thing
hook: You'll want to see this
hook: Seen this yet?
engage: Tempted?
remark: Sound like your kind of thing?
remark: Questions? Just ask.
save: Save this so it's easy to find later.
share: Share this with {audience}.
share: Send this to a friend who'd love it.
fallbackTag: shopsmall`),

  promotion: parseCategory(`
hook: You'll want to know about this
hook: This could be for you
hook: Don't miss this
hook: Have you heard?
hook: One for your radar
hook: In case you missed it
engage: Who's interested?
soft_sell: Questions? Just ask.
remark: Interested? Message <me|us>.
remark: Questions? Just ask.
save: Save this so the details are handy.
share: Share this with {audience}.
share: Send this to a friend who'd love it.
fallbackTag: smallbusiness
fallbackTag: supportlocal
fallbackTag: supportsmallbusiness`),

  newContent: parseCategory(`
hook: New from <me|us>
hook: Got a few minutes?
hook: <My|Our> latest
hook: For your next break
hook: In case you missed it
hook: Ready when you are
hook: Settle in
hook: All caught up?
engage: Let <me|us> know what you think.
remark: Check it out and tell <me|us> what you think.
save: Save this for your next break.
share: Share this with {audience}.
share: Send this to a friend who'd enjoy it.`),

  hiring: parseCategory(`
hook: Come work with <me|us>
hook: Job alert
hook: Join the team
hook: Ready for a change?
hook: Know the right person?
engage: Sound like you? Get in touch.
soft_sell: Sound like you? Get in touch.
remark: Sound like you? Get in touch.
save: Save this if you're thinking of applying.
share: Send this to someone who'd be a great fit.
tag: hiring
fallbackTag: jobopening
fallbackTag: joinourteam`),

  callout: parseCategory(`
hook: Can you help?
hook: Putting the word out
hook: A quick ask
hook: This is where you come in
hook: Small favor
engage: Interested? Message <me|us>.
soft_sell: Interested? Message <me|us>.
remark: If that's you, get in touch.
save: Save this so the details are handy.
share: Know just the person? Send this their way.`),

  recruitment: parseCategory(`
hook: Could this be you?
hook: Putting the word out
hook: The search is on
hook: Know anyone?
hook: Here's an opportunity
remark: Sound like you? Get in touch.
save: Save this so the details are handy.
share: Know just the person? Send this their way.
fallbackTag: opportunity
fallbackTag: getinvolved`),
};
