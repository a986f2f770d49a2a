import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Something <I've|we've> been thinking about
hook: A moment of honesty
hook: Can <I|we> be honest?
hook: This one's a bit personal
hook: Thinking out loud
engage: Can anyone relate?
engage: Does that sound familiar?
remark: Maybe you know the feeling.
save: Save this if it speaks to you.
share: Share this with someone who'd understand.
share: Share this if it rings true.`),

  opinion: parseCategory(`
hook: Somebody has to say it
hook: Here's where <I|we> stand
hook: <My|Our> honest opinion
hook: Hear <me|us> out
hook: Feel free to disagree
engage: Agree or disagree?
engage: Where do you stand?
remark: That's <my|our> take, anyway.
save: Save this for the next time it comes up.
share: Share this if you agree.`),

  review: parseCategory(`
hook: <My|Our> honest verdict
hook: The verdict is in
hook: Here's what <I|we> thought
hook: A quick review
hook: In case you were curious
engage: What's your take?
remark: <I'd|We'd> love to hear your take.
save: Save this for when you need a second opinion.
share: Share this with someone who's been wondering.
share: Send this to someone who'd want to know.`),

  tip: parseCategory(`
hook: A quick tip
hook: Worth a try
hook: One to remember
hook: Small change, big difference
hook: A tip worth keeping
hook: Try this next time
hook: Simple, but easy to forget
engage: Anything you'd add?
engage: Have you tried this?
soft_sell: Want more advice? Just send <me|us> a message.
remark: The little things really do add up.
remark: You'll thank yourself later.
save: Save this for when you need it.
save: Save this for next time.
share: Share this with someone who could use it.
share: Send this to a friend who needs it.`),

  fact: parseCategory(`
hook: Did you know?
hook: Good to know
hook: A quick explainer
hook: Here's something not everyone knows
hook: In case you've ever wondered
engage: Was this news to you?
remark: It's one of those things that's good to know.
save: Save this for the next time it comes up.
share: Share this with someone who'd find it interesting.
share: Send this to a curious friend.`),

  recipe: parseCategory(`
hook: One to try at home
hook: A recipe worth keeping
hook: Here's how to make it
hook: Add this to your list
hook: Give this one a go
hook: One for your recipe collection
engage: Would you make this?
remark: Let <me|us> know how yours turns out.
save: Save this for when you want to make it.
share: Send this to someone who'd love it.`),

  warning: parseCategory(`
hook: Worth knowing
hook: A friendly reminder
hook: This one's easy to overlook
hook: A quick heads-up
hook: Better to know now
hook: One to keep in mind
remark: It's worth keeping in mind.
save: Save this so you don't forget.
share: Share this with anyone who should know.`),

  caseStudy: parseCategory(`
hook: The results are in
hook: Here's what happened
hook: What a difference a change can make
hook: Here's how it played out
hook: Does it really make a difference?
hook: A quick case study
engage: Have you tried anything similar?
soft_sell: Wondering what would work for you? Send <me|us> a message.
remark: It's worth seeing what a change can do.
save: Save this as an idea to try.
share: Share this with someone who could use the idea.
share: Share this with anyone it could help.`),

  poll: parseCategory(`
hook: <I|We> need your opinion
hook: Help <me|us> settle this
hook: Quick poll
hook: Have your say
hook: Where do you stand?
hook: Let's see a show of hands
engage: Cast your vote in the comments.
remark: Cast your vote in the comments.
remark: Every vote counts.
save: Save this to check back on the results.
share: Share this so friends can weigh in too.`),

  adviceRequest: parseCategory(`
hook: Can <I|we> pick your brains?
hook: <I'd|We'd> love your thoughts on this
hook: Open to ideas
hook: Someone out there will know
hook: Asking the people who'd know
engage: Drop your suggestions in the comments.
remark: All suggestions are welcome in the comments.
save: Save this to come back to the replies.
share: Know someone who'd have an idea? Share this with them.
share: Share this with someone who might know.`),

  question: parseCategory(`
hook: <I'm|We're> curious
hook: ~Be honest
hook: Let's hear from you
hook: <I've|We've> been wondering
engage: Tell <me|us> in the comments.
remark: Tell <me|us> in the comments.
remark: <I'd|We'd> love to know.
save: Save this to see what everyone else says.
share: Share this with a friend and compare answers.
share: Share this and compare answers.`),

  quiz: parseCategory(`
hook: Time for a guessing game
hook: Think you know?
hook: Let's see who gets this
hook: Quiz time
hook: ~No cheating
engage: Leave your guess in the comments.
remark: Leave your guess in the comments.
save: Save this to check back later.
share: Share this and test your friends.`),

  openTopic: parseCategory(`
hook: Let's get into it
hook: Ask away
hook: Up for discussion
hook: Got questions?
hook: Let's compare notes
hook: Been wondering about this?
hook: Let's talk about this
hook: Let's start a conversation
hook: A topic worth talking about
hook: Curious about this?
hook: Ask <me|us> anything on this
hook: Is this on your mind too?
remark: What would you most like to know? Ask in the comments and <I'll|we'll> answer.
remark: Send <me|us> your questions and <I'll|we'll> answer them.
save: Save this to come back to the answers.
share: Send this to a curious friend.`),

  topic: parseCategory(`
hook: This deserved a post
hook: In the spotlight
engage: What comes to mind for you? Tell <me|us> in the comments.
soft_sell: Want to know more? Send <me|us> a message.
teach: What would you like to know? Ask in the comments and <I'll|we'll> answer.
remark: Some things just deserve a post.
save: Save this for later.
share: Share this with someone who'd love it.`),

  thought: parseCategory(`
hook: Just a thought
hook: Been meaning to say this
hook: Here's <my|our> take
hook: Just being honest
hook: On <my mind|our minds> lately
hook: For what it's worth
hook: Let's talk about this
hook: Food for thought
hook: A few honest words
hook: Something worth saying
hook: Putting this out there
hook: From where <I|we> stand
engage: What do you think?
remark: That's how <I|we> see it, anyway.
save: Save this if it speaks to you.
share: Share this if it speaks to you.`),

  advice: parseCategory(`
hook: Good to know
hook: Worth knowing
hook: One for your notes
hook: In case it helps
hook: This might come in handy
hook: Here's the thing
hook: Worth remembering
hook: A bit of know-how
hook: File this under useful
hook: Something to think about
hook: Passing this on
hook: Keep this one in mind
engage: What do you think?
remark: Any questions? Just ask.
save: Save this for when you need it.
share: Share this with someone who'd find it useful.
share: Share this with anyone it could help.`),

  request: parseCategory(`
hook: Over to you
hook: Quick question
hook: <I|We> have to ask
hook: Curious what you'll say
hook: A question for you
hook: Your turn
hook: <I'd|We'd> love to hear from you
hook: Let's hear it
hook: What do you think?
hook: <I'm|We're> all ears
hook: Here's one for you
hook: The floor is yours
engage: Tell <me|us> in the comments.
remark: Tell <me|us> in the comments.
remark: <I'd|We'd> love to know.
save: Save this to see what everyone else says.
share: Share this so friends can weigh in too.
share: Share this and see what your friends say.`),

  everyday: parseCategory(`
hook: Here's the latest
hook: A quick catch-up
hook: Meanwhile, over here
hook: Between you and <me|us>
hook: On <my mind|our minds>
hook: By the way
hook: From <my|our> corner of the world
hook: Here's what's happening
hook: While you're here
hook: Thought you'd like to know
hook: Just putting this out there
hook: For the record
engage: <I'd|We'd> love to hear your thoughts.
remark: <I'd|We'd> love to hear what you think.
save: Save this for later.
share: Share this with someone who'd appreciate it.
share: Share this with a friend.`),

  any: parseCategory(`
hook: Here's what's been on <my mind|our minds>
hook: Here's what's going on
hook: <I|We> wanted to share this with you
hook: Where things are right now
hook: What's been happening here
hook: For everyone following along
hook: Keeping you in the loop
hook: Thought you'd want to know
hook: Here's the latest
hook: Keeping you posted
hook: Something <I|we> wanted to tell you
hook: From <me|us> to you
remark: <I|We> wanted to share that with you.
share: Feel free to share this.
share: Feel free to share this with anyone who'd understand.`),
};
