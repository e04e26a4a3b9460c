import { useState } from 'react';

import { Dialog } from './Dialog';

/** An image is `{ url, label }`. Selecting one opens it at full size. */
export function ImageGallery({ images, isLarge }) {
  const [openImage, setOpenImage] = useState(null);
  if (images.length === 0) return null;

  return (
    <div className={`grid gap-3 ${isLarge ? 'sm:grid-cols-2' : 'grid-cols-[repeat(auto-fill,minmax(9rem,1fr))]'}`}>
      {images.map((image) => (
        <button
          key={image.label}
          type="button"
          onClick={() => setOpenImage(image)}
          className="cursor-zoom-in text-left"
        >
          <img
            src={image.url}
            alt=""
            className={`w-full rounded-xl border border-divider bg-page object-contain ${isLarge ? 'h-80' : 'h-44'}`}
          />
          <span className="mt-1.5 block text-[13px] text-muted">{image.label}</span>
        </button>
      ))}
      {openImage && (
        <Dialog title={openImage.label} onClose={() => setOpenImage(null)} className="max-w-4xl">
          <img src={openImage.url} alt={openImage.label} className="mx-auto rounded-xl" />
        </Dialog>
      )}
    </div>
  );
}
