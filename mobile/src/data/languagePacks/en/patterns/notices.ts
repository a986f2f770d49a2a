import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Heads up
hook: Good to know
hook: Quick note
hook: A bit of housekeeping
hook: Just so you know
remark: Questions? Just ask.
save: Save this so you have it handy.
share: Share this with a friend who'd want to know.`),

  vacation: parseCategory(`
hook: Heads up
hook: So you can plan ahead
hook: For your calendar
hook: Pressing pause
hook: Time for a break
remark: See you when <I'm|we're> back.
save: Save this so you have the dates.
share: Share this with a friend who'd want to know.`),

  priceRise: parseCategory(`
hook: Pricing update
hook: A note on prices
hook: So there are no surprises
hook: Heads up
hook: To be upfront
story: Thank you for understanding.
remark: Thank you for your continued support.
save: Save this so you have it handy.
share: Share this with anyone who needs to know.`),

  disruption: parseCategory(`
hook: Heads up
hook: Sorry, everyone
hook: So you're not left wondering
hook: Not the news <I|we> wanted
hook: Before you make plans
story: Thanks for bearing with <me|us>.
remark: Thanks for bearing with <me|us>.
save: Save this in case it affects your plans.
share: Please share this with anyone it affects.`),

  recall: parseCategory(`
hook: Important safety notice
hook: Product recall
hook: Please read
hook: Please check now
hook: Safety alert
remark: Please check whether you have one, and contact <me|us> with any questions.
save: Save this so you can check yours.
share: Please share this with anyone who may have bought one.
tag: productrecall
fallbackTag: safetyalert
fallbackTag: recall
fallbackTag: productsafety`),

  apology: parseCategory(`
hook: An apology
hook: This one's on <me|us>
hook: Owning up
hook: <I|We> got this wrong
hook: Setting things straight
story: Thank you for understanding.
remark: Thank you for understanding.
share: Please share this with anyone it affects.`),

  setback: parseCategory(`
hook: This one hurts
hook: Tough news
hook: Not the plan
hook: A rough one
hook: Not the post <I|we> hoped to write
remark: It's a hard one to take.
share: Share this with someone who's been there.`),

  farewell: parseCategory(`
hook: The end of a chapter
hook: Time to say goodbye
hook: Goodbyes are hard
hook: Not easy to write
hook: The end of an era
story: Thank you for being part of it.
remark: Thank you for being part of it.
share: Please share this with anyone who'd want to know.
fallbackTag: endofanera`),

  appeal: parseCategory(`
hook: Please help
hook: Can you help?
hook: <I|We> need your help
hook: Please read
hook: Please spread the word
hook: Please don't scroll past
hook: Help needed
remark: Anything you can do would mean a lot.
share: Please share. It could reach the right person.
share: Please share this as widely as you can.
fallbackTag: pleasehelp
fallbackTag: spreadtheword`),

  hardship: parseCategory(`
hook: Some difficult news
hook: This isn't easy to write
hook: A hard update
hook: Things are hard right now
hook: Where things stand
remark: Please keep <me|us> in your thoughts.
share: Please share this with anyone who'd want to know.`),

  mourning: parseCategory(`
hook: With <a heavy heart|heavy hearts>
hook: Some very sad news
hook: The hardest goodbye
hook: This is hard to write
hook: In loving memory
hook: There's no easy way to say this
remark: It's hard to find the words.
share: If you have a memory to share, <I'd|we'd> love to hear it.
share: Please share this with anyone who'd want to know.
tag: inlovingmemory
fallbackTag: alwaysremembered
fallbackTag: foreverinourhearts
fallbackTag: neverforgotten`),

  mishap: parseCategory(`
hook: Bad news
hook: Not the plan
hook: An honest update
hook: <I|We> wish it were otherwise
hook: Not ideal
remark: It's not what <I|we> hoped for.
share: Please share this with anyone who should know.`),

  sadNews: parseCategory(`
hook: Some hard news
hook: Not an easy post
hook: <I|We> wish <I|we> had better news
hook: A difficult update
remark: Thank you for being here.
share: Please share this with anyone who'd want to know.
fallbackTag: onedayatatime
fallbackTag: lifeupdate`),

  announcement: parseCategory(`
hook: Heads up
hook: Please note
hook: Quick update
hook: Just so you know
hook: In case this affects you
remark: Questions? Just ask.
save: Save this so you have the latest.
share: Please share this with anyone who'd want to know.
fallbackTag: headsup
fallbackTag: goodtoknow`),

  serious: parseCategory(`
hook: An update
hook: Please read
hook: Some news
hook: Where things stand
hook: So you know
hook: Keeping you posted
hook: A note from <me|us>
hook: Here's what's going on
hook: <I|We> wanted to let you know
hook: An honest update
hook: For everyone following along
hook: The latest
remark: Thank you for reading.
share: Please share this with anyone who should know.`),
};
