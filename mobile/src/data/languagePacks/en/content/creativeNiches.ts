import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const creativeNiches = {
  fashion: {
    name: 'Fashion',
    synonyms: [
      'fashion',
      'boutique',
      'clothing',
      'clothes',
      'clothing brand',
      'clothing store',
      'clothes shop',
      'fashion boutique',
      'fashion blogger',
      'fashion designer',
      'personal stylist',
      'fashion stylist',
      'womenswear',
      'menswear',
      'vintage clothing',
      'apparel',
      'streetwear',
    ],
    topics: [
      'outfit',
      'dress',
      'jeans',
      'knitwear',
      'jacket',
      'shoes',
      'accessories',
      'shirt',
      'bag',
      'coat',
    ],
    hashtags: {
      large: ['clothing', 'outfitinspo', 'styleinspo', 'outfitideas', 'fashionstyle'],
      medium: ['personalstyle', 'style', 'everydaystyle', 'whattowear', 'wardrobeessentials'],
      small: ['wearitagain', 'outfitformula', 'stylenotes', 'wardrobe', 'wearwhatyoulove'],
    },
    angles: parseAngles(`
teach: outfit, shopping, wardrobe
Before you buy it, build the outfits
Think of three ways to wear it with things you already own. If that's easy, it will earn its hanger.
If it needs new shoes and a different life, leave it for someone else.

teach: knitwear, sweater, cardigan
Knitwear would rather be folded
Hangers stretch the shoulders, and the weight pulls the whole piece out of shape.
Dry it flat for the same reason, and air it between wears.

teach: jacket, blazer, coat
With jackets, check the shoulders first
On a classic fit, the seam sits right where your shoulder ends. That's the hardest part to alter.
Sleeves and waists are much simpler jobs for a tailor.

teach: jeans, denim
Keep dark jeans dark for longer
Wash them inside out, in cool water and only when they need it.
Then let them air dry, away from direct sun.

teach: fit, dress, size
Sit down in the fitting room
Then reach up, bend and take a few steps. Clothes have to fit the way you move all day.
If you're already tugging at something, try another size, whatever the label says.

engage: vintage, wardrobe
What's the oldest thing you still wear?
There's often one piece that survives every move and every change of taste.
<I'd|We'd> love to hear how it came to be yours.

engage: shoes, outfit, accessories
Shoes first or shoes last?
Some people build the whole outfit from the ground up. Others grab whatever is by the door.
Where does getting dressed start for you?

engage: trend
Which trend did you swear you'd never wear?
And how long did it take before you owned it in two shades?
Wide legs have converted a lot of people.

story: jacket, shirt, memories
Some clothes remember things for us
The jacket from the first day, the shirt from that one great night. Put them on and it all comes back.
No label ever mentions that part.

soft_sell: outfit, styling
Looking for the piece that ties it together?
Tell <me|us> what you're dressing for and what you feel good in, and <I'll|we'll> come back with ideas.
An everyday outfit deserves as much thought as a big event.
`),
  },
  handmade: {
    name: 'Handmade goods',
    synonyms: [
      'handmade',
      'handmade goods',
      'crafts',
      'craft',
      'crafter',
      'maker',
      'artisan',
      'handcrafted',
      'handmade gifts',
      'etsy shop',
      'etsy seller',
      'pottery',
      'ceramics',
      'crochet',
      'knitting',
      'macrame',
      'handmade jewelry',
      'handmade jewellery',
      'candle making',
      'leatherwork',
    ],
    topics: [
      'work in progress',
      'materials',
      'workbench',
      'tools',
      'gift',
      'packaging',
      'details',
      'new piece',
      'market stall',
      'custom order',
    ],
    hashtags: {
      large: ['handmade', 'handcrafted', 'handmadewithlove', 'shophandmade', 'supporthandmade'],
      medium: ['madebyhand', 'makersgonnamake', 'buyhandmade', 'makerlife', 'makercommunity'],
      small: ['slowmade', 'makersatwork', 'craftprocess', 'handmadedetails', 'independentmaker'],
    },
    angles: parseAngles(`
teach: details, process, new piece
Why no two handmade pieces match exactly
Materials vary and so does every movement of the hand. Small differences are part of the process.
If you want a close pair, ask for pieces made at the same time.

teach: materials, sample, technique
Test it on a scrap first
A new material or technique rarely behaves as expected. A small sample shows you while it's still cheap.
Label it and keep it. Those samples become your best reference book.

teach: size, shopping
Buying handmade online? Get a ruler out
Close-up photos make size hard to judge. Mark the measurements on paper before you decide.
If you're still unsure, ask for a picture of the piece in someone's hand.

teach: gift, custom order, packaging
A handmade gift needs a head start
Making, finishing and delivery each take time, so mention your date in the very first message.
Add a week to spare. Some steps simply can't be hurried.

teach: work in progress, project, workbench
Leave yourself a note before you stop
Write down the materials, the measurements and the very next step, and keep it with the project.
You'll pick it up in minutes, even if tomorrow turns into next month.

engage: gift, keepsake
What's the best handmade thing you own?
Maybe it's a blanket from a grandparent, or a wonky bowl you wouldn't trade for anything.
<I'd|We'd> love to know who made it.

engage: project, supplies
How many unfinished projects are in your home?
Count the ones in the drawer. And the ones where you only bought the supplies.
Nobody here is in a position to judge.

engage: craft, tools
You wake up brilliant at one craft
Pottery, knitting, woodwork, glassblowing: which one are you choosing?
And what's the first thing you'd make?

story: process, workbench
The hours you can't see in a finished piece
Behind it are the tests, the redone steps and all the earlier attempts that taught the hands what to do.
When it ends up looking effortless, that's the work paying off.

soft_sell: materials, details
Curious about something <I've|we've> made?
Ask about the size, the materials or how to look after it. <I'm|We're> always happy to talk details.
That's the nice thing about handmade: you can go straight to the source.
`),
  },
  art: {
    name: 'Art and illustration',
    synonyms: [
      'art',
      'artist',
      'illustrator',
      'illustration',
      'art and illustration',
      'fine art',
      'visual artist',
      'art studio',
      'drawing',
      'sketching',
      'watercolor',
      'watercolour',
      'oil painting',
      'acrylic painting',
      'portrait artist',
      'art teacher',
      'paintings',
    ],
    topics: [
      'painting',
      'sketchbook',
      'drawing',
      'illustration',
      'portrait',
      'canvas',
      'studio',
      'palette',
      'work in progress',
      'print',
    ],
    hashtags: {
      large: ['artwork', 'artcommunity', 'artist', 'artgallery', 'creativeprocess'],
      medium: ['artprocess', 'originalart', 'artistlife', 'supportartists', 'artstudio'],
      small: ['studionotes', 'makingart', 'artpractice', 'fromthestudio', 'independentart'],
    },
    angles: parseAngles(`
teach: painting, values, contrast
Squint at your work
The details blur and only the big lights and darks remain. If it still reads, the picture is working.
A black and white photo on your phone does the same job.

teach: drawing, portrait, proportions
Something's off, but you can't see what?
Look at the drawing in a mirror. The flipped view reveals slips your eyes had stopped noticing.
It's especially honest about portraits.

teach: sketch, sketchbook, drawing
Try drawing the gaps
Sketch the spaces around and between things, and the subject appears almost by itself.
Your brain has no fixed idea of those shapes, so you have to really look.

teach: palette, paint, illustration
A smaller palette holds a picture together
Pick three hues and mix everything from them. Each mixture will be related to the others.
To quiet one down, add a touch of its opposite before you reach for black.

teach: print, frame, paper
Works on paper like a shady wall
Direct sun can fade pigments, and damp air makes paper ripple.
Frame with acid-free materials and leave a little space between the art and the glass.

engage: museum, painting
Any artwork in the world, yours to keep
Money and museum security are no object. Which one is coming home with you?
And which wall is it going on?

engage: drawing, doodles
What did you always draw as a kid?
Horses, rockets, or a house with the sun tucked into the corner of the page?
<I|We> suspect it still turns up in your doodles.

engage: sketchbook, work in progress
Rough sketch or finished piece?
One shows the thinking and the other shows where it led. Which do you look at for longer?
There's a good case for both.

story: work in progress, canvas, studio
Nearly every piece has an awkward stage
Somewhere in the middle, it looks nothing like the idea. The only way through is another mark.
Quite often, the best part turns up just after the urge to start over.

soft_sell: artwork, painting
Has one of <my|our> pieces stayed in your head?
Tell <me|us> which one. <I'd|We'd> be glad to talk about how it came about and answer any questions.
You don't need to know anything about art to know what you like.
`),
  },
  photography: {
    name: 'Photography',
    synonyms: [
      'photography',
      'photographer',
      'photo studio',
      'photography studio',
      'portrait photographer',
      'portrait photography',
      'wedding photographer',
      'wedding photography',
      'family photographer',
      'family photography',
      'brand photographer',
      'event photographer',
      'headshots',
      'photo shoots',
      'lifestyle photographer',
    ],
    topics: [
      'portrait',
      'photo shoot',
      'golden hour',
      'camera',
      'landscape',
      'wedding',
      'family photos',
      'studio',
      'light',
      'prints',
    ],
    hashtags: {
      large: ['photographer', 'photoshoot', 'photographylovers', 'photosession', 'photographylife'],
      medium: [
        'photographycommunity',
        'behindthelens',
        'chasinglight',
        'photographerlife',
        'throughthelens',
      ],
      small: [
        'findingthelight',
        'storiesinphotos',
        'photographynotes',
        'momentsinframe',
        'lightandframe',
      ],
    },
    angles: parseAngles(`
teach: light, portrait, window
The best light in your home is by a window
Turn off the ceiling lights and stand at an angle to the glass, just out of direct sun.
A sheet of white card on the other side softens the shadows.

teach: posing, photo shoot, portrait
Never know what to do with your hands?
Give them a job. Hold a jacket, find a pocket or adjust a cuff.
A little movement nearly always looks more natural than holding a pose.

teach: golden hour, sunset, landscape
Why photographers keep checking the sunset time
In the last hour of daylight, the low sun is warmer and softer, and far kinder to faces.
Stuck with midday? Step into the shade and face the open sky.

teach: composition, camera, background
Check the edges before you press the shutter
Run your eye around the frame for clipped feet, stray bags and poles growing out of heads.
One step to the side usually fixes it faster than any edit.

teach: family photos, children
Photograph children from their height
Kneel until the camera is level with their eyes, and the picture steps into their world.
Ask a silly question and you'll get a better smile than “cheese” ever did.

engage: memories, prints
Which photo would you rescue first?
It may be blurry or badly lit, and still be the one you could never replace.
<I'd|We'd> love to hear what's in it.

engage: phone, prints
How many photos are on your phone right now?
Go and check the number. Then, if you're feeling brave, say how many you've printed.
Screenshots count, unfortunately.

engage: camera, family photos
In front of the camera or behind it?
Every family has one person who takes all the pictures and appears in none of them.
Who is it in yours?

story: photo shoot, candid, wedding
The keeper often comes just after the pose
Everyone thinks the picture is done, shoulders drop and somebody laughs.
That's a very good reason to keep the camera up a second longer.

soft_sell: photo shoot, session
Have some pictures in mind?
Tell <me|us> who or what they're of and how you'd like them to feel. A rough idea is enough to start.
If cameras make you nervous, say so. You're in very good company.
`),
  },
} satisfies Record<string, Niche>;
