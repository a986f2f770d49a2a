import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Real talk
hook: Can <I|we> be honest?
hook: Thinking out loud
hook: Lately
hook: Note to self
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
hook: Quick tip
hook: Pro tip
hook: Take note
hook: Make life easier
hook: For next time
engage: What would you add?
engage: Have you tried this?
soft_sell: Want a hand with this? Send <me|us> a message.
remark: You'll thank yourself later.
remark: What would you add?
save: Save this for next time.
share: Send this to {audience}.
share: Send this to a friend who could use the tip.
fallbackTag: tipsandtricks`),

  fact: parseCategory(`
hook: Did you know?
hook: Good to know
hook: Quick fact
hook: In case you've wondered
hook: Here's the thing
engage: Was this news to you?
remark: Was this news to you?
remark: Now you know.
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
save: Save this recipe for later.
share: Send this to someone who should make it for you.
fallbackTag: recipe
fallbackTag: homemade`),

  warning: parseCategory(`
hook: Heads up
hook: Important
hook: Please read
hook: Take note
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
soft_sell: Wondering what would work for you? Send <me|us> a message.
remark: Have you tried anything similar?
save: Save this idea to try later.
share: Share this with {audience}.
share: Send this to someone who should try it.
fallbackTag: casestudy`),

  poll: parseCategory(`
hook: Quick poll
hook: Help <me|us> out
hook: You decide
hook: Time to vote
hook: Let's settle this
engage: Cast your vote in the comments.
remark: Cast your vote in the comments.
save: Save this and check back for the results.
share: Send this to {audience} so they can vote too.
share: Send this to a friend so they can vote too.
fallbackTag: poll`),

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
hook: Quick question
hook: Your turn
hook: <I|We> have to know
hook: Tell <me|us>
engage: Tell <me|us> in the comments.
remark: Tell <me|us> in the comments.
remark: <I'd|We'd> love to know.
save: Save this and check back for the replies.
share: Send this to {audience}, then compare answers.
share: Send this to a friend and compare answers.`),

  quiz: parseCategory(`
hook: Pop quiz
hook: Take a guess
hook: Think you know?
hook: Guessing game
hook: Let's see who gets this
engage: Drop your guess in the comments.
remark: Drop your guess in the comments.
save: Save this and check back for the answer.
share: Send this to {audience}, then compare guesses.
share: Send this to a friend and compare guesses.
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
engage: Any fans here? Tell <me|us> in the comments.
soft_sell: Interested? Send <me|us> a message.
teach: What would you like to know? Ask in the comments and <I'll|we'll> answer.
remark: What's the first thing that comes to mind?
save: Save this for later.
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
hook: Good to know
hook: Take note
hook: Keep this in mind
hook: Here's the thing
hook: Worth remembering
hook: File under useful
engage: What would you add?
remark: Questions? Ask away in the comments.
save: Save this so it's there when you need it.
share: Send this to {audience}.
share: Send this to a friend who could use it.
fallbackTag: goodtoknow
fallbackTag: tips
fallbackTag: learnsomethingnew`),

  request: parseCategory(`
hook: Quick question
hook: Over to you
hook: Just curious
hook: <I|We> have to ask
hook: Your turn
hook: Let's hear it
engage: Tell <me|us> in the comments.
remark: Tell <me|us> in the comments.
remark: <I'd|We'd> love to know.
save: Save this and check back for the replies.
share: Send this to {audience} for their take.
share: Send this to a friend and see what they say.
fallbackTag: questionoftheday
fallbackTag: letschat
fallbackTag: qotd`),

  everyday: parseCategory(`
hook: Quick one
hook: Had to share
hook: By the way
hook: Here's the thing
hook: While you're here
hook: Meanwhile, over here
hook: For the record
hook: Just so you know
hook: Before you scroll on
hook: Got a second?
hook: One more thing
hook: Putting this out there
engage: What do you think?
remark: Thoughts? <I'm|We're> all ears.
save: Save this for later.
share: Send this to {audience}.
share: Send this to a friend who'll get it.
fallbackTag: dayinthelife`),

  any: parseCategory(`
hook: Quick update
hook: The latest
hook: Just so you know
hook: A quick note
hook: Keeping you posted
hook: Here's what's going on
hook: For the record
hook: While you're here
hook: Checking in
hook: In case you missed it
hook: Got a minute?
hook: From <me|us> to you
remark: Thanks for following along.
share: Share this with anyone who'd want to know.`),
};
