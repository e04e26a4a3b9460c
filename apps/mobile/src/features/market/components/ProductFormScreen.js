import { useReferenceData } from '../../../api';
import { AmountField, FormScreen, OptionField, RadioField, TextField } from '../../../components/forms';
import { LocationField } from '../../locations';
import { LISTING_FORM_PROPS } from '../../members';
import { PhotoField } from '../../uploads';
import { buildOptions, CONDITION_LABELS, useCategoryOptions } from '../productOptions';

/** The fields of a product, followed by `children`. Other props go to FormScreen. */
export function ProductFormScreen({ children, ...formScreenProps }) {
  const limits = useReferenceData().marketplace;
  const categories = useCategoryOptions();
  return (
    <FormScreen {...LISTING_FORM_PROPS} {...formScreenProps}>
      <PhotoField name="photos" label="Photos" purpose="product_photo" maxCount={limits.maxPhotoCount} hasCover />
      <TextField name="title" label="Title" placeholder="Leather three-seater sofa" />
      <AmountField name="priceKobo" label="Price" placeholder="25,000" />
      <OptionField name="category" label="Category" options={categories} />
      <RadioField name="condition" label="Condition" options={buildOptions(CONDITION_LABELS)} />
      <LocationField name="location" label="Location" />
      <TextField
        name="description"
        label="Description"
        isOptional
        multiline
        placeholder="Size, age, any faults, and what comes with it"
        characterLimit={limits.maxDescriptionLength}
      />
      {children}
    </FormScreen>
  );
}
