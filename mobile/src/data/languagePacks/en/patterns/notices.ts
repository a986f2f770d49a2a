import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: A quick heads-up
hook: Good to know
hook: In case you were wondering
hook: A bit of housekeeping
hook: So everyone's in the loop
remark: Any questions, just ask.
save: Save this so you have it handy.
share: Share this with anyone who needs to know.
share: Share this with anyone it affects.`),

  vacation: parseCategory(`
hook: So you can plan ahead
hook: A note for your calendar
hook: Pressing pause for a bit
hook: A break in the usual schedule
remark: See you when <I'm|we're> back.
save: Save this so you have the dates.
share: Share this with anyone who needs to know.
share: Share this with anyone it affects.`),

  priceRise: parseCategory(`
hook: A note about prices
hook: <I|We> want to be upfront with you
hook: An update on pricing
hook: So it doesn't come as a surprise
story: Thank you for understanding.
remark: Thank you for your continued support.
save: Save this so you have the details.
share: Please share this with anyone it affects.`),

  disruption: parseCategory(`
hook: A change of plan
hook: Sorry, a quick heads-up
hook: Not quite business as usual
story: Thanks for bearing with <me|us>.
story: Thank you for understanding.
remark: Thanks for bearing with <me|us>.
remark: Thank you for understanding.
share: Please share this with anyone it affects.
share: Please share this so others know.`),

  recall: parseCategory(`
hook: A change of plan
hook: Sorry, a quick heads-up
hook: Not quite business as usual
story: Thanks for bearing with <me|us>.
story: Thank you for understanding.
remark: Thanks for bearing with <me|us>.
remark: Thank you for understanding.
share: Please share this with anyone it affects.
share: Please share this so others know.`),

  apology: parseCategory(`
hook: <I'm|We're> sorry about this one
hook: This wasn't the plan
hook: An honest update
hook: Not how <I|we> wanted things to go
story: Thank you for understanding.
remark: Thank you for understanding.
share: Please share this with anyone it affects.`),

  setback: parseCategory(`
hook: Not the post <I|we> hoped to write
hook: This one hurts
hook: Some days are harder than others
hook: A tough one
hook: It doesn't always go to plan
remark: It's a hard one to take.
share: Feel free to share this with anyone who'd understand.
share: Feel free to share this.`),

  farewell: parseCategory(`
hook: The end of a chapter
hook: Goodbyes are never easy
hook: <I|We> wanted you to hear it from <me|us>
hook: Time to turn the page
story: Thank you for all the support.
remark: Thank you for all the support.
share: Please share this with anyone who'd want to know.`),

  appeal: parseCategory(`
hook: <I|We> could use your help
hook: Can you help?
hook: <I|We> have something to ask
hook: Please help if you can
hook: Please help spread the word
hook: Your help could make the difference
hook: Please take a moment
hook: Please don't scroll past
remark: Anything you can do would mean a lot.
share: Please share this as widely as you can.
share: Please share. It could reach the right person.`),

  hardship: parseCategory(`
hook: Some difficult news
hook: This isn't easy to write
hook: Things are hard right now
remark: Please keep <me|us> in your thoughts.
share: Please share this with anyone who would want to know.`),

  mourning: parseCategory(`
hook: With <a heavy heart|heavy hearts>
hook: This is hard to write
hook: Some very sad news
hook: The hardest goodbye
hook: In loving memory
hook: There's no easy way to say this
remark: There are no words big enough.
share: You're welcome to share a memory.
share: Please share this with anyone who would want to know.`),

  mishap: parseCategory(`
hook: Not the update <I|we> wanted to give
hook: Things haven't gone to plan
hook: A bit of bad news
hook: An honest update
remark: It's not what <I|we> hoped for.
share: Please share this with anyone who should know.`),

  sadNews: parseCategory(`
hook: Not an easy post to write
hook: Some hard news
hook: <I|We> wish <I|we> had better news
hook: This is a difficult one
remark: Thank you for being here.
share: Please share this with anyone who would want to know.`),

  announcement: parseCategory(`
hook: A quick heads-up
hook: Just so you know
hook: Keeping you posted
hook: Please note
hook: In case this affects you
remark: Thank you for understanding.
share: Please share this with anyone who needs to know.`),

  serious: parseCategory(`
hook: <I|We> wanted to let you know
hook: Here's what's been happening
hook: <I|We> wanted to share this with you
hook: For everyone following along
hook: So you hear it from <me|us>
hook: Here's where things stand
hook: Some news to share
hook: An honest update
hook: Here's what's been on <my mind|our minds>
hook: <I|We> have something to tell you
hook: Keeping you in the loop
hook: An update from <me|us>
remark: Thank you for being here.
share: You're welcome to share this.
share: Feel free to share this with anyone who'd want to know.`),
};
