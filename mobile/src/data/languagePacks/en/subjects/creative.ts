import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const creativeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['handmade'],
    tradeCues: splitList(
      'potter*, ceramic*, candle*, soap*, jewel*, wood*, carpent*, knit*, crochet*, sew*, gift*',
    ),
    subjects: parseSubjects(`
mug, glaze, kiln, pottery, ceramics, clay, stoneware
Clay always has the last word
Do you have one mug that nobody else may use?
Handmade pieces make everyday moments feel a bit special.
Opening the kiln is a surprise every single time.
Avoid sudden temperature changes, which can crack ceramics.

candle, wax melt
Set the mood with one small flame
Which scent feels most like home to you?
It's the quickest way to make a room feel like evening.
A scent can bring back a whole place in a second.
Trim the wick before each burn for a cleaner, steadier flame.

soap, bath bomb
A small luxury for every day
Fresh, floral or woody: which scents do you pick?
It makes an easy gift, if you can part with it.
The whole room smells wonderful on making days.
Store soap and bath treats somewhere dry, and they last much longer.

earrings, necklace, bracelet, pendant, jewellery, jewelry, silver ring
The detail that makes the outfit
Gold, silver or happily both?
Small enough for every day, special enough to give.
Tiny pieces end up carrying the biggest memories.
Let perfume and lotion dry before you put a piece on, to keep its shine.

knitting, crochet, yarn, embroidery, quilt, macrame, sewing
Made one stitch at a time
One project at a time, or five on the go?
You can feel the hours in something made by hand.
It grows so slowly, and then suddenly it's finished.
Get enough material for the whole project at once, because dye lots vary.

oak, walnut, woodwork, chopping board, cutting board
No two grains are the same
Light wood or dark wood?
Real wood only gains character with use.
The grain only shows itself once the finish goes on.
Wipe spills quickly and keep wood away from radiators.
`),
  },
  {
    nicheIds: ['art', 'handmade'],
    tradeCues: splitList('illustrat*, printmak*, mural*'),
    subjects: parseSubjects(`
painting, watercolour, watercolor, gouache, mural
Every brushstroke counts
What do you notice first when you look at a painting?
The right piece changes how a whole room feels.
Knowing when to put the brush down is the hardest part.
Step back often and squint. Problems with light and dark show up at once.

sketch, sketchbook, drawing, illustration, doodle
It all begins with one line
What did you love to draw as a kid?
A drawing notices things that a photo walks past.
Some ideas only show up once the pencil is moving.
Look at a drawing in a mirror to spot what's off.

art print, prints, linocut, poster
Got an empty wall?
Gallery wall or one big piece?
That bare spot on the wall has waited long enough.
Seeing the work on real paper never gets old.
Hang prints at eye level and away from direct sun.

commission, custom order
Made for exactly one person
What would you have made just for you?
A rough idea is all it takes to begin.
Turning someone's idea into a real thing is a special kind of trust.
Send reference pictures and your deadline with the first message.
`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('photo*, video*, film*'),
    subjects: parseSubjects(`
wedding, elopement, engagement shoot
The day goes fast. The photos stay.
Posed portraits or candid moments?
You enjoy the day, and the pictures keep it.
The best frames happen between the planned ones.
Leave a little spare time around the portraits, so nothing feels rushed.

portrait, headshot, family shoot, mini session, newborn, photoshoot
Get in the picture
When did you last have a photo of yourself that you loved?
Feeling awkward at first is normal, and it passes quickly.
The real smile usually comes right after the posed one.
Wear something that you already feel good in. Comfort shows on camera.

golden hour, sunset, sunrise, natural light
It's all about the light
Sunrise or sunset?
Good light does half the work.
The best light lasts a few minutes and never repeats.
Expose for the bright parts. Shadows are easier to lift later.
`),
  },
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('vintage, thrift*, cloth*, tailor*, boutique, stylist'),
    subjects: parseSubjects(`
dress, skirt, outfit, capsule wardrobe
Getting dressed just got easier
Which piece do you reach for when nothing else feels right?
The best pieces are the ones you can't stop wearing.
The right outfit changes how you walk into a room.
Before you buy, think of three things you'd wear it with.

jeans, denim
Good denim only gets better
Wide, straight or skinny?
The right fit goes with nearly everything you own.
Denim keeps a record of everywhere it's been.
Wash denim cold, inside out and as rarely as you can.

knitwear, sweater, jumper, cardigan, coat, jacket, scarf
It's all in the layers
Which layer do you live in when it gets cold?
One good layer pulls a whole outfit together.
Some pieces feel familiar from the first wear.
Fold knits and hang coats, and both will keep their shape.

vintage, thrift, thrifted, secondhand, preloved
The best finds have a past
What's your best secondhand find ever?
You won't see it on everyone else.
Half the fun is wondering where it's been.
Go by measurements, because older size labels run very differently.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('music*, band, singer*, guitar*, piano*, dj, songwrit*, podcast*'),
    subjects: parseSubjects(`
song, new single, first single, debut single, album, ep, new track
Turn this one up
Which song have you had on repeat lately?
It sounds best with headphones and no distractions.
A song never feels finished until someone else hears it.
Adding a song to your own playlist is one of the best ways to support an artist.

guitar, piano, chords, scales, singing
Music rewards a little every day
Which song would you most love to learn?
It's never too late to start.
One day the hard part simply plays itself.
Work on the tricky bar slowly on its own before you play the whole piece.

episode
Something new for your ears
Where do you do most of your listening?
It's good company for a walk or a commute.
The best moments are never the ones in the notes.
Follow the show in your podcast app and new episodes arrive by themselves.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('danc*, ballet, salsa'),
    subjects: parseSubjects(`
dance, dancing, ballet, salsa, choreography, hip hop
Five, six, seven, eight
Which song gets you moving every time?
Everyone on the floor was a beginner once.
There's a moment when the counting stops and the dancing starts.
Learn the feet first, and add the arms once the steps feel easy.
`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('gam*, stream*, twitch, esports'),
    subjects: parseSubjects(`
stream, streaming, livestream
It's more fun with chat
Are you a chatter or a lurker?
Bring snacks. Lurkers are always welcome.
The best moments on stream are never the planned ones.
Turn on notifications and you'll catch the start.

boss fight, final boss, speedrun, playthrough
Just one more try
Which game took you the most attempts?
Come for the wins, stay for the fails.
"One more try" has never once meant one.
Stuck? Spend one attempt just watching the patterns.
`),
  },
];
