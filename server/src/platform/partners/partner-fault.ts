/** A partner gave no usable answer. The message is our own, so it is safe to log. */
export class PartnerFault extends Error {}
