import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: A big moment for <me|us>
hook: <I|We> have something to celebrate
hook: Still letting this sink in
hook: This one means a lot
hook: ~Pinch <me|us>
hook: A proud moment
hook: What a feeling
engage: Thank you for cheering <me|us> on.
remark: It feels so good to be able to say that.
remark: Here's to whatever comes next.
share: Share this and celebrate with <me|us>.
share: Feel free to share the good news.`),

  clientWin: parseCategory(`
hook: This deserves a round of applause
hook: A win worth celebrating
hook: Proud doesn't cover it
hook: Moments like this are the best part
hook: ~Allow <me|us> to brag for a moment
hook: This is what it's all about
hook: Credit where it's due
engage: Show some love in the comments.
story: <I'm|We're> still smiling about it.
remark: <I|We> couldn't be prouder.
share: Share this to spread the good news.
share: Share this with someone who could use some good news.`),

  thanks: parseCategory(`
hook: Feeling very grateful
hook: This means a lot
hook: Some things shouldn't go unsaid
hook: How lucky <am I|are we>?
hook: A little appreciation post
hook: From the bottom of <my heart|our hearts>
story: <I|We> don't take it for granted.
remark: It really does mean a lot.
remark: <I|We> don't take it for granted.
share: Feel free to share the love.
share: Share this so the thanks reach everyone.`),

  introduction: parseCategory(`
hook: Time for an introduction
hook: Introductions are in order
hook: Have you met yet?
hook: Let's put a face to the name
hook: A proper hello
engage: Say hello in the comments.
remark: Say hello in the comments.
share: Share this so everyone can say hi.`),

  touching: parseCategory(`
hook: Still thinking about this
hook: One of those moments
hook: This one will stay with <me|us>
hook: It's the little things
hook: Some stories stick with you
hook: This doesn't happen every day
hook: This meant a lot to <me|us>
hook: A story close to <my heart|our hearts>
engage: Have you had a moment like this?
remark: You don't forget a thing like that.
save: Save this for a day when you need it.
share: Share this with someone who'd appreciate it.
share: If you liked this story, pass it on.`),

  showcase: parseCategory(`
hook: Had to show you this one
hook: Really pleased with how this turned out
hook: Take a closer look
hook: This one deserves its own post
hook: Proud of this one
hook: Here's how it turned out
hook: ~Just look at this
engage: What do you think?
engage: Which detail catches your eye?
soft_sell: Like what you see? Send <me|us> a message.
teach: Curious how it was done? Ask in the comments.
remark: <I|We> can't stop looking at it.
save: Save this for inspiration.
share: Share this with someone who'd love it.`),

  behindTheScenes: parseCategory(`
hook: A peek behind the scenes
hook: Meanwhile, behind the scenes
hook: The part you don't usually see
hook: Here's what <I'm|we're> up to
hook: All in a day's work
hook: Here's what goes into it
engage: What do you think?
teach: Curious about any of it? Ask in the comments.
remark: It's all part of the process.
save: Save this if you like seeing how things are done.
share: Share this with someone who'd find it interesting.
share: Send this to a curious friend.`),

  funny: parseCategory(`
hook: True story
hook: You couldn't make it up
hook: Never a dull moment
hook: ~So that happened
hook: No two days are the same
hook: Just another day around here
hook: File this one under real life
hook: You have to laugh
hook: ~Yes, really
engage: Please tell <me|us> you have a story like this.
engage: Can anyone top that?
remark: At least it's never boring.
remark: No further comment.
save: Save this for when you need a smile.
share: Share this with someone who could use a smile.
share: Send this to someone who'll get it.`),

  diary: parseCategory(`
hook: A little slice of life
hook: Life lately
hook: A page from <my|our> diary
hook: A snapshot from <my|our> world
hook: One for the memory bank
hook: Just a little moment
engage: What have you been up to lately?
remark: Some moments just deserve a post.
share: Share this with someone who'd enjoy it.`),

  wishes: parseCategory(`
hook: Sending a little love
hook: This calls for a post
hook: From <me|us>, with love
hook: Just popping in with a wish
hook: Good wishes coming through
hook: Taking a moment for this
hook: <I|We> couldn't let this go by
hook: With warm wishes
hook: A few words from <me|us>
hook: Just wanted to say this
hook: Before you scroll on
hook: From the heart
engage: Add your own wishes in the comments.
remark: Sending all <my|our> best.
share: Share this to pass the good wishes on.`),

  work: parseCategory(`
hook: Here's what <I've|we've> been working on
hook: A look at <my|our> work
hook: What's been keeping <me|us> busy
hook: Come and have a look
engage: What do you think?
remark: A lot of care goes into it.
save: Save this if it's your kind of thing.
share: Share this with someone who'd enjoy it.`),

  goodNews: parseCategory(`
hook: This made <my|our> day
hook: Too good to keep quiet
hook: Something to smile about
hook: A happy moment
remark: <I'm|We're> still smiling about it.
share: Share this if it made you smile too.`),

  moment: parseCategory(`
hook: One of those moments
hook: A little slice of life
hook: One to remember
hook: No two days are the same
hook: Meanwhile, in <my|our> world
hook: Life lately
hook: Couldn't keep this to <myself|ourselves>
hook: One for the memory bank
hook: Thought you'd enjoy this
hook: Here's how it's going
hook: A little story for you
hook: Scenes from real life
remark: That's one <I|we> won't forget in a hurry.
share: Share this with someone who'd enjoy it.`),
};
