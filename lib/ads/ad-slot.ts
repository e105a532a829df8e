export interface AdRequest {
  /** True only with the user's consent to tracking. */
  readonly mayPersonalise: boolean;
}

export interface Banner {
  readonly headline: string;
  readonly isPersonalised: boolean;
}

export interface AdSlot {
  getBanner(request: AdRequest): Banner;
}

/** A placeholder. It calls no network and reads no identifier. */
export const localAdSlot: AdSlot = {
  getBanner: ({ mayPersonalise }) => ({ headline: 'Ad space', isPersonalised: mayPersonalise }),
};
