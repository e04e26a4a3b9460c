export { ContactBar } from './components/ContactBar';
export { ContactMethodFields } from './components/ContactMethodFields';
export { MemberCard, MemberName } from './components/MemberCard';
export { describeMember } from './describeMember';
export { buildLocationSchema, LISTING_FORM_PROPS, toLocationValue } from './listingForms';
export { memberKeys, useMemberQuery } from './queries';
export { useContactMethod } from './useContactMethod';
export { useEditForm } from './useEditForm';
export { useShareListing } from './useShareListing';
