export const booking = {
    title: 'Booking',
    total: 'Total',
    pay: 'Pay',
    terms: 'By paying, you accept our terms and conditions',
    party: {
        title: 'Who’s coming?',
        decrease: 'Remove a person',
        increase: 'Add a person',
        pricePerPerson: '{{price}} per person',
        cheaperTier: '{{price}} per person from {{minParty}} people',
        hint: 'One booking covers your whole group, up to {{maxPartySize}}.',
    },
    date: {
        title: 'Which day?',
        hint: 'Start any time from {{openTime}} and finish by {{closeTime}}, {{city}} time.',
        previousMonth: 'Previous month',
        nextMonth: 'Next month',
        required: 'Choose a day for your tour.',
        noneAvailable: 'No days are open for this tour at the moment. Please check back soon.',
    },
    acknowledgement: {
        label: 'I have read the allergen information for everyone in my group',
        required: 'Please confirm that you have read the allergens.',
    },
    payment: {
        title: 'Payment',
        resume: 'Continue to payment',
        backToForm: 'Back to booking',
        preparing: {title: 'Secure payment', message: 'Your card details go straight to our payment provider.'},
        confirming: {
            title: 'Confirming your payment',
            message: 'There’s no need to pay again. If you leave or lose signal, you’ll find your booking in My Tours.',
        },
        cancelled: {
            title: 'Payment not finished',
            message: 'We keep an unpaid booking for {{timeoutMin}} minutes. You can also finish from My Tours.',
        },
        declined: {
            title: 'Your card was declined',
            message: 'You haven’t been charged. Try again or use another card.',
        },
        failed: {
            title: 'The payment didn’t go through',
            message: 'Check your connection and try again. You won’t be charged twice.',
        },
        unavailable: {title: 'We couldn’t start your payment', message: 'Sign in to pay for your tour.'},
        rejected: {title: 'Something has changed', message: 'Please check your booking before you pay.'},
        expired: {
            title: 'This booking was cancelled',
            message: 'It wasn’t paid within {{timeoutMin}} minutes. You haven’t been charged, and you can book again.',
        },
        refunded: {
            title: 'This booking was cancelled',
            message: 'Your payment is being refunded in full to your card.',
        },
    },
    confirmation: {
        title: 'Confirmation',
        heading: 'You’re booked!',
        message: 'Your confirmation is on its way to {{email}}.',
        viewBooking: 'View booking',
    },
};
