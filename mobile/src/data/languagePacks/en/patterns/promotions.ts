import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Who doesn't love a good deal?
hook: A little something for you
hook: Good news for your budget
hook: An offer worth a look
hook: Been waiting for an offer?
hook: Here's the deal
hook: ~Consider this your excuse
engage: Who's taking <me|us> up on it?
engage: Tempted?
soft_sell: If you've been thinking about it, now's a good time.
soft_sell: Any questions, just ask.
story: <I|We> hope you make the most of it.
remark: If you've been thinking about it, now's a good time.
save: Save this so you don't forget.
share: Share this with a friend who'd want in.
share: Send this to someone who'd use it.
tag: specialoffer`),

  launch: parseCategory(`
hook: <I've|We've> been waiting to tell you this
hook: <I|We> have news
hook: Ready for something new?
hook: It's official
hook: You heard it here first
hook: Here's what's new
hook: Time to let you in on something
engage: What do you think?
soft_sell: Want to know more? Just ask.
soft_sell: <I|We> can't wait to hear what you think.
story: It feels good to say it out loud.
teach: Curious about anything? Ask in the comments.
remark: <I'm|We're> really excited about this one.
save: Save this so you don't forget.
share: Share this to help spread the word.
share: Send this to someone who'd want to know.`),

  restock: parseCategory(`
hook: The wait is over
hook: Guess what's back?
hook: Good news if you've been waiting
hook: Look what's made a comeback
hook: Missed out last time?
hook: A very welcome return
engage: Who's happy about this?
engage: Who's first in line?
soft_sell: If it's been on your list, now's your chance.
story: <I'm|We're> pretty pleased about it.
remark: If it's been on your list, now's your chance.
remark: <I'm|We're> pretty pleased about it.
save: Save this so you don't forget.
share: Send this to someone who'd want to know.
share: Share this with a fellow fan.`),

  lastChance: parseCategory(`
hook: Don't leave it too late
hook: Still thinking about it?
hook: A friendly nudge
hook: Now's the time
hook: Before it's too late
hook: ~Been putting it off?
engage: Who's getting in just in time?
soft_sell: <I'd|We'd> hate for you to miss out.
remark: <I'd|We'd> hate for you to miss out.
save: Save this so it doesn't slip your mind.
share: Send this to a friend who needs the reminder.
share: Share this while there's still time.`),

  product: parseCategory(`
hook: One for your list
hook: Worth a look
hook: This one might be for you
hook: How about this?
hook: Have you seen this yet?
engage: What do you think?
engage: Sound good?
soft_sell: Want to know more? Just ask.
soft_sell: Sound good? Send <me|us> a message.
remark: Want to know more? Just ask.
save: Save this so you have the details handy.
share: Know someone who'd be interested? Share this with them.
share: Send this to someone who'd like it.`),

  listing: parseCategory(`
hook: Could this be the one?
hook: Still looking for the right place?
hook: One for your shortlist
hook: Take a look at this place
hook: Picture the possibilities
hook: Ready to make a move?
hook: Your search might end here
hook: Worth a viewing
engage: Could you see yourself here?
soft_sell: Message <me|us> to find out more.
remark: Message <me|us> to find out more.
save: Save this to keep the details handy.
share: Know someone who's searching? Share this with them.
share: Send this to someone it would suit.`),

  booking: parseCategory(`
hook: Been meaning to book?
hook: <I've|We've> got room for you
hook: Looking for a spot?
hook: Let's get you on the calendar
hook: Here's your chance to get booked in
hook: Still need to book?
hook: Now's a good time to book
engage: Any takers?
soft_sell: Message <me|us> to arrange it.
soft_sell: Interested? Send <me|us> a message.
remark: <I'd|We'd> love to fit you in.
remark: Message <me|us> to arrange it.
save: Save this so you don't forget.
share: Know someone who's been waiting? Send this to them.
share: Share this with anyone who's looking.`),

  course: parseCategory(`
hook: Come and give it a go
hook: This could be just your thing
hook: Make some time for this one
hook: Been wanting to try this?
hook: Ready to try something new?
engage: Who's joining <me|us>?
engage: Who's up for it?
soft_sell: Message <me|us> to reserve a spot.
soft_sell: Want a spot? Just send <me|us> a message.
story: <I'm|We're> really looking forward to it.
remark: <I'd|We'd> love to have you there.
save: Save this so you have the details.
share: Share this with someone who'd love it.
share: Send this to a friend who'd sign up with you.`),

  event: parseCategory(`
hook: One for the calendar
hook: Got plans?
hook: Here's something to look forward to
hook: Here's a plan for you
hook: Come and join in
engage: Who's coming?
soft_sell: <I'd|We'd> love to see you there.
story: It should be a good one.
remark: <I'd|We'd> love to see you there.
save: Save this as your reminder.
share: Send this to whoever you'd bring along.
share: Share this to help spread the word.`),

  giveaway: parseCategory(`
hook: Feeling lucky?
hook: It's giveaway time
hook: Here's your chance to win
hook: This could be your lucky day
hook: Somebody has to win
hook: ~Who doesn't love a giveaway?
engage: Who's in?
soft_sell: Good luck, everyone.
remark: Good luck, everyone.
save: Save this so you remember to enter.
share: Share this with a friend who'd want to enter.
share: Share this so friends can enter too.`),

  invitation: parseCategory(`
hook: One for the calendar
hook: Join <me|us>
hook: You're invited
hook: Something to look forward to
hook: Mark your calendar
hook: Are you in?
engage: Who's coming?
soft_sell: <I'd|We'd> love to see you there.
remark: <I'd|We'd> love to see you there.
save: Save this so you have the details.
share: Share this with someone who'd enjoy it.`),

  goods: parseCategory(`
hook: One for your list
hook: <I|We> think you'll like this
hook: Worth a look
hook: Have you seen this yet?
engage: What do you think?
remark: <I|We> didn't want you to miss it.
save: Save this so you don't forget.
share: Know someone who'd be interested? Share this with them.
share: Send this to someone who'd like it.`),

  promotion: parseCategory(`
hook: This one might be for you
hook: Don't miss this one
hook: Here's one for you
hook: How does this sound?
hook: Put this on your radar
hook: Thought you'd like to know
hook: In case you missed it
hook: Here's one to think about
hook: Have you heard?
hook: You'll want to know about this
hook: Something for you
hook: Here's what <I've|we've> got for you
engage: Who's interested?
soft_sell: Any questions, just ask.
remark: Any questions, just ask.
save: Save this so you have the details.
share: Share this with someone who'd want in.
share: Know someone who'd like this? Pass it on.`),

  newContent: parseCategory(`
hook: Something new from <me|us>
hook: Got a few minutes?
hook: Here's <my|our> latest
hook: <I|We> made this one for you
hook: One for your next break
hook: In case you missed it
hook: Ready when you are
hook: Here's what <I've|we've> been working on
hook: Get comfortable for this one
hook: One to catch up on
hook: <I|We> think you'll like this one
hook: Have you caught up yet?
engage: Let <me|us> know what you think.
remark: <I'd|We'd> love to know what you think.
save: Save this for when you have a moment.
share: Share this with someone who'd enjoy it.`),

  hiring: parseCategory(`
hook: Come and work with <me|us>
hook: <I'm|We're> hiring
hook: Looking for your next job?
hook: Want to join the team?
hook: Ready for a change?
hook: This could be your next role
engage: Sound like you? Get in touch.
soft_sell: Sound like you? Get in touch.
remark: <I'd|We'd> love to hear from you.
save: Save this if you're thinking of applying.
share: Know the right person? Share this with them.
share: Share this with someone who'd be great.
tag: hiring`),

  callout: parseCategory(`
hook: Putting the word out
hook: This is where you come in
hook: Can you help <me|us> out?
hook: Hoping this finds the right people
engage: Interested? Send <me|us> a message.
soft_sell: Interested? Send <me|us> a message.
remark: <I'd|We'd> love to hear from you.
save: Save this if you'd like to think it over.
share: Share this to help spread the word.
share: Know someone? Share this with them.`),

  recruitment: parseCategory(`
hook: Could this be you?
hook: Putting the word out
hook: <I'm|We're> on the lookout
hook: Is this you, or someone you know?
hook: The search is on
hook: You might know just the person
hook: Anyone come to mind?
hook: Does this sound like you?
hook: Who's up for this?
hook: Maybe you're who <I'm|we're> looking for
hook: Here's an opportunity
hook: <I'm|We're> asking around
remark: <I'd|We'd> love to hear from you.
save: Save this if you're interested.
share: Know someone? Share this with them.`),
};
