import type {PaymentOutcome, PaymentSheet} from '../../src/adapters/PaymentSheet';

/** `abandoned` leaves a 3-D Secure challenge unanswered; `cancelled` closes the sheet without an attempt. */
export type FakePaymentChoice = 'succeeded' | 'declined' | 'abandoned' | 'cancelled';

/** Applies the chosen outcome to the PaymentIntent in the dev server's Stripe fake. */
export class FakePaymentSheet implements PaymentSheet {
    constructor(
        private readonly apiUrl: string,
        private readonly chooseOutcome: () => Promise<FakePaymentChoice>,
    ) {}

    async presentPayment(paymentClientSecret: string): Promise<PaymentOutcome> {
        const outcome = await this.chooseOutcome();
        if (outcome === 'cancelled') {
            return outcome;
        }
        const response = await fetch(`${this.apiUrl}/dev/payments`, {
            method: 'POST',
            headers: {'Content-Type': 'application/json'},
            body: JSON.stringify({paymentClientSecret, outcome}),
        }).catch(() => null);
        if (!response?.ok) {
            return 'failed';
        }
        return outcome === 'abandoned' ? 'cancelled' : outcome;
    }
}
