import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Real talk
hook: This has been on <my|our> mind
hook: From the heart
hook: Maybe you'll relate
hook: Thinking out loud
engage: Can anyone relate?
engage: Sound familiar?
remark: Can anyone relate?
save: Save this for a day you need the reminder.
share: Send this to someone who needs to hear it.`),

  opinion: parseCategory(`
hook: Hot take
hook: Hear <me|us> out
hook: Somebody has to say it
hook: Honest opinion
hook: <I'll|We'll> say it
engage: Agree or disagree?
engage: Where do you stand?
remark: Agree or disagree?
remark: Where do you stand?
save: Save this for the next time it comes up.
share: Send this to {audience} for their take.
share: Send this to a friend and see if they agree.`),

  review: parseCategory(`
hook: The verdict
hook: Honest review
hook: <My|Our> two cents
hook: Quick review
hook: In case you were curious
engage: What's your verdict?
remark: What's your verdict?
save: Save this for when you're deciding.
share: Send this to {audience}.
share: Send this to a friend who's on the fence.
fallbackTag: honestreview`),

  tip: parseCategory(`
hook: Pro tip
hook: This might help
hook: Make life easier
hook: Steal this tip
hook: A little advice
engage: What would you add?
engage: Have you tried this?
soft_sell: Want a hand with this? Message <me|us>.
remark: You'll thank yourself later.
remark: What would you add?
save: Save this so you have it when you need it.
share: Send this to {audience}.
share: Send this to a friend who could use the tip.
fallbackTag: tipsandtricks`),

  fact: parseCategory(`
hook: This might surprise you
hook: Not everyone knows this
hook: In case you've ever wondered
hook: For the curious
hook: The more you know
engage: Was this news to you?
remark: Was this news to you?
save: Save this for the next time it comes up.
share: Send this to {audience}.
share: Send this to a curious friend.
fallbackTag: didyouknow`),

  recipe: parseCategory(`
hook: Make this next
hook: Recipe time
hook: This one's a keeper
hook: Try this at home
hook: Here's how
engage: Would you make this?
remark: Let <me|us> know how yours turns out.
save: Save this for the next time you're in the kitchen.
share: Send this to someone who should make it for you.
fallbackTag: recipe
fallbackTag: homemade`),

  warning: parseCategory(`
hook: Heads up
hook: A word of warning
hook: Spare yourself the trouble
hook: Careful with this one
hook: Don't get caught out
remark: Better safe than sorry.
save: Save this so you don't forget.
share: Share this so nobody finds out the hard way.
fallbackTag: psa`),

  caseStudy: parseCategory(`
hook: The results are in
hook: Real results
hook: What worked
hook: Case in point
hook: Does it make a difference?
engage: Have you tried anything similar?
soft_sell: Wondering what would work for you? Message <me|us>.
remark: Have you tried anything similar?
save: Save this idea to try later.
share: Share this with {audience}.
share: Send this to someone who should try it.
fallbackTag: casestudy`),

  poll: parseCategory(`
hook: Help <me|us> out
hook: You decide
hook: Let's settle this
hook: What'll it be?
hook: Make the call
engage: Cast your vote in the comments.
remark: Cast your vote in the comments.
save: Save this and check back for the results.
share: Send this to {audience} for a second opinion.
share: Send this to a friend for a second opinion.
fallbackTag: thisorthat`),

  adviceRequest: parseCategory(`
hook: Help <me|us> out
hook: Can <I|we> pick your brain?
hook: Ideas, please
hook: Calling all experts
hook: Over to you
engage: Tell <me|us> in the comments.
remark: <I'm|We're> all ears in the comments.
save: Save this and check back for the replies.
share: Send this to {audience} for their take.
share: Send this to the friend who always has ideas.
fallbackTag: adviceneeded`),

  question: parseCategory(`
hook: Just curious
hook: ~Be honest
hook: <I|We> have to know
hook: Okay, your turn
hook: Let's hear it
engage: Tell <me|us> in the comments.
remark: Tell <me|us> in the comments.
save: Save this and check back for the replies.
share: Send this to {audience} and see what they say.
share: Send this to a friend and compare answers.`),

  quiz: parseCategory(`
hook: Pop quiz
hook: Let's play
hook: Up for a challenge?
hook: No cheating
hook: Let's see who gets this
engage: Drop your guess in the comments.
remark: Drop your guess in the comments.
save: Save this and check back for the answer.
share: Send this to {audience} and see if they get it.
share: Send this to a friend and see if they get it.
fallbackTag: quiztime`),

  openTopic: parseCategory(`
hook: Let's get into it
hook: Ask away
hook: Let's talk
hook: Got questions?
hook: Let's compare notes
hook: Up for discussion
hook: Your questions, please
hook: Curious?
remark: What would you most like to know? Ask in the comments and <I'll|we'll> answer.
remark: What's worked for you? Let's compare notes in the comments.
save: Save this and check back for the answers.
share: Send this to {audience}.
share: Send this to a curious friend.`),

  topic: parseCategory(`
hook: In the spotlight
hook: Appreciation post
engage: Love it or not your thing? Tell <me|us> below.
soft_sell: Tempted? <I'm|We're> happy to tell you more.
teach: What would you like to know? Ask in the comments and <I'll|we'll> answer.
remark: What's the first thing that comes to mind?
save: Save this for a little inspiration.
share: Send this to {audience}.
share: Send this to a friend who'd love it.`),

  thought: parseCategory(`
hook: Just a thought
hook: Honestly
hook: <My|Our> take
hook: Food for thought
hook: For what it's worth
hook: Real talk
engage: What's your take?
remark: What's your take?
save: Save this to come back to.
share: Send this to a friend who'll get it.
fallbackTag: realtalk
fallbackTag: foodforthought
fallbackTag: perspective`),

  advice: parseCategory(`
hook: Worth knowing
hook: In case this helps
hook: You might find this handy
hook: Passing this along
hook: Worth remembering
hook: File under useful
engage: What would you add?
remark: Questions? Ask away in the comments.
save: Save this so it's there when you need it.
share: Send this to {audience}.
share: Send this to a friend who could use it.
fallbackTag: goodtoknow
fallbackTag: tipsandtricks
fallbackTag: learnsomethingnew`),

  request: parseCategory(`
hook: Over to you
hook: Just curious
hook: <I|We> have to ask
hook: <I'd|We'd> love your take
hook: Help <me|us> out here
hook: Let's hear it
engage: Tell <me|us> in the comments.
remark: Tell <me|us> in the comments.
save: Save this and check back for the replies.
share: Send this to {audience} for their take.
share: Send this to a friend and see what they say.
fallbackTag: questionoftheday
fallbackTag: letschat`),

  everyday: parseCategory(`
hook: Had to share
hook: Okay, friends
hook: You might like this
hook: This one's for you
hook: Putting this out there
hook: Meanwhile, over here
hook: Before you scroll on
hook: Got a second?
hook: From <me|us> to you
hook: On <my|our> mind
hook: Look at this
hook: Just between us
engage: What do you think?
remark: <I'd|We'd> love to hear your take.
save: Save this so you can find it again.
share: Share this with {audience}.
share: Share this with a friend who'd enjoy it.`),

  any: parseCategory(`
hook: Hi, everyone
hook: Wanted you to see this
hook: In case you missed it
hook: From <me|us> to you
hook: Got a minute?
hook: Before you scroll on
hook: Hey, friends
hook: Keeping you in the loop
hook: Just so you know
hook: Checking in
hook: The latest
hook: A note for you
remark: <I'd|We'd> love to hear from you in the comments.
share: Share this with a friend who should see it.`),
};
