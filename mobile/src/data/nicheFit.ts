import type { Audience, Goal, SkillArea } from '../domain/tools/nicheQuestions';
import type { NicheId } from '../domain/writing/nicheContent';

/** `core` niches belong to the area; its skills transfer to the `adjacent` ones. */
export const NICHES_BY_SKILL_AREA: Record<SkillArea, { core: NicheId[]; adjacent: NicheId[] }> = {
  food: {
    core: ['cooking', 'bakery', 'restaurant', 'cafe'],
    adjacent: ['photography', 'travel', 'plants', 'parenting'],
  },
  wellbeing: {
    core: ['fitness', 'yoga'],
    adjacent: ['cooking', 'beauty', 'travel', 'parenting', 'fashion'],
  },
  style: {
    core: ['beauty', 'hair', 'fashion'],
    adjacent: ['photography', 'handmade', 'interior', 'art'],
  },
  craft: {
    core: ['handmade', 'art', 'photography'],
    adjacent: ['interior', 'fashion', 'bakery', 'books'],
  },
  home: {
    core: ['interior', 'plants', 'realEstate'],
    adjacent: ['handmade', 'cooking', 'photography', 'parenting'],
  },
  care: {
    core: ['parenting', 'pets'],
    adjacent: ['cooking', 'photography', 'handmade', 'books', 'travel'],
  },
  outdoors: {
    core: ['travel'],
    adjacent: ['photography', 'fitness', 'plants', 'pets', 'yoga', 'restaurant'],
  },
  business: {
    core: ['marketing', 'realEstate'],
    adjacent: ['photography', 'handmade', 'fashion', 'books', 'cafe'],
  },
  writing: {
    core: ['books', 'marketing'],
    adjacent: ['travel', 'parenting', 'cooking', 'art', 'photography'],
  },
};

/** 0 is a poor fit, 1 possible, 2 good and 3 typical. */
type Fit = 0 | 1 | 2 | 3;

interface NicheFit {
  audiences: Record<Audience, Fit>;
  goals: Record<Goal, Fit>;
}

/** Model-labelled judgements, not measurements. */
export const NICHE_FIT: Record<NicheId, NicheFit> = {
  bakery: {
    audiences: { locals: 3, beginners: 1, enthusiasts: 2, families: 3, businesses: 1 },
    goals: { sales: 3, bookings: 1, followers: 2, authority: 0, community: 2 },
  },
  cafe: {
    audiences: { locals: 3, beginners: 0, enthusiasts: 2, families: 1, businesses: 2 },
    goals: { sales: 3, bookings: 1, followers: 1, authority: 0, community: 3 },
  },
  restaurant: {
    audiences: { locals: 3, beginners: 0, enthusiasts: 1, families: 2, businesses: 2 },
    goals: { sales: 1, bookings: 3, followers: 1, authority: 0, community: 2 },
  },
  cooking: {
    audiences: { locals: 0, beginners: 3, enthusiasts: 2, families: 3, businesses: 0 },
    goals: { sales: 1, bookings: 0, followers: 3, authority: 2, community: 1 },
  },
  fitness: {
    audiences: { locals: 2, beginners: 3, enthusiasts: 2, families: 0, businesses: 1 },
    goals: { sales: 0, bookings: 3, followers: 2, authority: 3, community: 1 },
  },
  yoga: {
    audiences: { locals: 2, beginners: 3, enthusiasts: 1, families: 1, businesses: 2 },
    goals: { sales: 0, bookings: 2, followers: 1, authority: 2, community: 3 },
  },
  beauty: {
    audiences: { locals: 2, beginners: 2, enthusiasts: 3, families: 0, businesses: 0 },
    goals: { sales: 3, bookings: 2, followers: 3, authority: 2, community: 0 },
  },
  hair: {
    audiences: { locals: 3, beginners: 1, enthusiasts: 0, families: 2, businesses: 0 },
    goals: { sales: 1, bookings: 3, followers: 2, authority: 1, community: 1 },
  },
  fashion: {
    audiences: { locals: 1, beginners: 1, enthusiasts: 3, families: 1, businesses: 0 },
    goals: { sales: 3, bookings: 0, followers: 3, authority: 0, community: 1 },
  },
  handmade: {
    audiences: { locals: 1, beginners: 3, enthusiasts: 2, families: 2, businesses: 0 },
    goals: { sales: 3, bookings: 0, followers: 1, authority: 1, community: 2 },
  },
  art: {
    audiences: { locals: 0, beginners: 2, enthusiasts: 3, families: 0, businesses: 2 },
    goals: { sales: 2, bookings: 1, followers: 2, authority: 1, community: 2 },
  },
  photography: {
    audiences: { locals: 3, beginners: 2, enthusiasts: 2, families: 2, businesses: 3 },
    goals: { sales: 1, bookings: 3, followers: 1, authority: 2, community: 0 },
  },
  interior: {
    audiences: { locals: 1, beginners: 1, enthusiasts: 2, families: 1, businesses: 2 },
    goals: { sales: 2, bookings: 2, followers: 2, authority: 3, community: 0 },
  },
  plants: {
    audiences: { locals: 1, beginners: 3, enthusiasts: 3, families: 1, businesses: 0 },
    goals: { sales: 2, bookings: 1, followers: 1, authority: 3, community: 2 },
  },
  pets: {
    audiences: { locals: 3, beginners: 1, enthusiasts: 2, families: 2, businesses: 0 },
    goals: { sales: 2, bookings: 2, followers: 3, authority: 1, community: 2 },
  },
  parenting: {
    audiences: { locals: 0, beginners: 2, enthusiasts: 0, families: 3, businesses: 0 },
    goals: { sales: 0, bookings: 0, followers: 2, authority: 2, community: 3 },
  },
  travel: {
    audiences: { locals: 0, beginners: 1, enthusiasts: 3, families: 2, businesses: 1 },
    goals: { sales: 0, bookings: 3, followers: 3, authority: 1, community: 1 },
  },
  realEstate: {
    audiences: { locals: 3, beginners: 1, enthusiasts: 0, families: 3, businesses: 2 },
    goals: { sales: 0, bookings: 3, followers: 0, authority: 2, community: 0 },
  },
  marketing: {
    audiences: { locals: 0, beginners: 2, enthusiasts: 0, families: 0, businesses: 3 },
    goals: { sales: 1, bookings: 3, followers: 1, authority: 3, community: 0 },
  },
  books: {
    audiences: { locals: 1, beginners: 0, enthusiasts: 3, families: 2, businesses: 0 },
    goals: { sales: 2, bookings: 0, followers: 1, authority: 2, community: 3 },
  },
};
