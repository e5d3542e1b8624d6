/** What shop staff read on the customer's phone. It is French whatever the app's language. */
export const staffText = {
    voucherTitle: 'Bon Miette · déjà réglé',
    reference: 'Réf.',
    perPortion: 'Dans chaque portion',
    getPortionUnit: (portionCount: number): string => (portionCount === 1 ? 'portion' : 'portions'),
    formatRedemption: (date: string, time: string): string => `${date} à\u00a0${time}`,
    formatAge: (ageMin: number): string => `Validé il y a ${ageMin}\u00a0min`,
    formatReopenedAge: (ageMin: number): string =>
        ageMin === 0 ? 'Réaffiché · validé à l’instant' : `Réaffiché · validé il y a ${ageMin}\u00a0min`,
    allergyIntroduction: 'Bonjour, j’ai une allergie alimentaire\u00a0:',
    allergyQuestion: 'Cette dégustation en contient-elle, même sous forme de traces\u00a0? Merci\u00a0!',
};
