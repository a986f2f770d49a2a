import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Big moment
hook: Still sinking in
hook: Time to celebrate
hook: ~Pinch <me|us>
hook: What a feeling
hook: This one means a lot
engage: What are you celebrating lately?
remark: It feels so good to say that.
remark: Here's to whatever comes next.
save: Save this as a reminder to keep going.
share: Share this with someone working toward a big goal.
fallbackTag: milestone`),

  clientWin: parseCategory(`
hook: So proud
hook: Round of applause, please
hook: What a win
hook: ~Time to brag
hook: This is what it's all about
hook: Credit where it's due
engage: Show some love in the comments.
story: Moments like this are why <I|we> do it.
remark: Moments like this are why <I|we> do it.
save: Save this for when you need a boost.
share: Send this to someone who could use a boost.
fallbackTag: proudmoment`),

  thanks: parseCategory(`
hook: So grateful
hook: From the heart
hook: It has to be said
hook: How lucky <am I|are we>?
hook: Appreciation post
story: <I|We> don't take it for granted.
remark: It means more than you know.
remark: <I|We> don't take it for granted.
share: Share this with {audience}.
share: Share this with a friend who'd like it here.
fallbackTag: thankyou`),

  introduction: parseCategory(`
hook: Say hello
hook: Introductions are in order
hook: Have you met?
hook: A face to the name
hook: A proper hello
engage: Say hi in the comments.
remark: Say hi in the comments.
share: Share this with a friend who'd like it here.
fallbackTag: introduction`),

  touching: parseCategory(`
hook: Still thinking about this
hook: This one got <me|us>
hook: Heart officially full
hook: One <I|we> won't forget
hook: Moments like this
engage: Have you had a moment like this?
remark: You don't forget a thing like that.
save: Save this for when you need a lift.
share: Send this to someone who could use a good story today.
fallbackTag: heartwarming`),

  showcase: parseCategory(`
hook: Proud of this one
hook: The big reveal
hook: Take a closer look
hook: Had to show you
hook: ~Just look at this
hook: The end result
engage: Which detail catches your eye?
engage: What do you think?
soft_sell: Like what you see? Message <me|us>.
teach: Curious how it was done? Ask in the comments.
remark: <I'm|We're> so happy with how it turned out.
remark: What do you think?
save: Save this for inspiration.
share: Send this to {audience}.
share: Send this to a friend who'd love it.`),

  behindTheScenes: parseCategory(`
hook: Behind the scenes
hook: The part you don't see
hook: A little peek
hook: All in a day's work
hook: What goes into it
engage: What would you like to see next?
teach: Curious about any of it? Ask in the comments.
remark: Want to see more behind the scenes?
save: Save this if you love seeing the process.
share: Share this with {audience}.
share: Send this to someone who loves seeing the process.
fallbackTag: behindthescenes`),

  funny: parseCategory(`
hook: True story
hook: Never a dull moment
hook: You can't make this up
hook: ~So that happened
hook: ~Yes, really
hook: You have to laugh
hook: For your amusement
engage: Please tell <me|us> you can relate.
engage: Can anyone top that?
remark: Please tell <me|us> you can relate.
remark: At least it's never boring.
save: Save this for when you need a laugh.
share: Send this to {audience}.
share: Send this to someone who needs a laugh.
fallbackTag: truestory`),

  diary: parseCategory(`
hook: Life lately
hook: A little slice of life
hook: Keeping this one
hook: For the memory bank
hook: Dear diary
engage: What have you been up to lately?
remark: What's been the highlight of your week?
remark: It's the little things.
save: Save this for a slow day.
share: Send this to {audience}.
share: Send this to a friend who'd enjoy it.`),

  wishes: parseCategory(`
hook: With love
hook: From the heart
hook: From <me|us> to you
hook: Just popping in to say
hook: Warm wishes
hook: Thinking of you
hook: A little note
hook: Before the day gets away
engage: Add your own wishes in the comments.
remark: Sending all <my|our> best.
share: Share this with someone you care about.
fallbackTag: bestwishes`),

  work: parseCategory(`
hook: A closer look
hook: What <I've|we've> been up to
hook: Keeping busy
hook: Show and tell
hook: Come and see
engage: What do you think?
remark: A lot of care goes into it.
remark: What would you like to see next?
save: Save this for inspiration.
share: Send this to {audience}.
share: Send this to a friend who'd enjoy it.
fallbackTag: behindthescenes
fallbackTag: lovewhatyoudo`),

  goodNews: parseCategory(`
hook: Still smiling
hook: So happy right now
hook: Too good to keep quiet
hook: What a feeling
hook: One to remember
remark: Some things just make your whole week.
save: Save this for a day you need a smile.
share: Share this with {audience}.
share: Send this to someone who could use a smile.
fallbackTag: goodnews
fallbackTag: grateful`),

  moment: parseCategory(`
hook: Had to tell you
hook: Life lately
hook: Meanwhile, over here
hook: One for the books
hook: Welcome to <my|our> world
hook: Picture this
remark: Can anyone relate?
save: Save this for when you need a smile.
share: Send this to {audience}.
share: Send this to a friend who'd enjoy it.
fallbackTag: littlemoments
fallbackTag: dayinthelife`),
};
