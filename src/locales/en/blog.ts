export const blog = {
    title: 'Plan your trip',
    subtitle: 'What to eat, when to go and how to order.',
    empty: {title: 'No posts yet', message: 'Our first stories are in the oven. Come back soon.'},
};
