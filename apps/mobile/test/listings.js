export const SELLER = {
  id: 'seller-1',
  name: 'Ngozi Eze',
  isIdentityVerified: true,
  createdAt: '2026-03-05T10:00:00Z',
};

export const CONTACT = {
  phoneNumber: '+2348030000002',
  whatsappNumber: '+2348030000003',
  contactEmail: 'ngozi@example.com',
};

export function buildProductSummary(fields) {
  return {
    id: 'product-1',
    createdAt: '2027-01-09T10:00:00Z',
    title: 'Leather sofa',
    priceKobo: 38_500_000,
    condition: 'used',
    state: 'Lagos',
    city: 'Lekki',
    status: 'active',
    isScamFlagged: false,
    isSaved: false,
    thumbnailUrl: 'https://example.com/photo-1.webp',
    ...fields,
  };
}

export function buildProductDetail(fields) {
  return buildProductSummary({
    description: 'Tan leather, no tears.',
    category: 'home',
    photos: [
      { id: 'photo-1', url: 'https://example.com/photo-1.jpg', thumbnailUrl: 'https://example.com/photo-1.webp' },
    ],
    seller: SELLER,
    contact: CONTACT,
    hiddenAt: null,
    hiddenReason: null,
    ...fields,
  });
}

export function buildServiceProfile(fields) {
  return {
    id: 'profile-1',
    kind: 'artisan',
    name: 'Emeka Woodworks',
    title: 'Emeka Woodworks',
    trade: 'Carpenter',
    skills: ['Furniture', 'Wardrobes'],
    experienceYears: 12,
    rateText: '₦15k a day',
    state: 'Abia',
    city: 'Aba',
    isVerified: true,
    verificationStatus: 'verified',
    isScamFlagged: false,
    thumbnailUrl: null,
    bio: 'Visit the workshop.',
    photos: [],
    owner: SELLER,
    contact: CONTACT,
    isPaused: false,
    hiddenAt: null,
    hiddenReason: null,
    ...fields,
  };
}
