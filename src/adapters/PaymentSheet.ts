export type PaymentOutcome = 'succeeded' | 'cancelled' | 'declined' | 'failed';

export interface PaymentSheet {
    /** Shows the processor's sheet, including 3-D Secure. Never rejects. */
    presentPayment(paymentClientSecret: string): Promise<PaymentOutcome>;
}
