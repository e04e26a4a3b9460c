import { useState } from 'react';

import { useReferenceData } from '../../../api';
import { SearchSelectSheet } from '../../../components/forms';
import { listCountryOptions, listStateOptions, listTownOptions } from '../locationOptions';

/**
 * Chooses a state and a town: in one step by searching, or in two by browsing or typing an unlisted town.
 * With `clearLabel`, the first option selects null.
 */
export function LocationSheet({ isOpen, title, clearLabel, isCityRequired, onSelect, onClose }) {
  const { locations } = useReferenceData();
  const [secondStep, setSecondStep] = useState(null);

  function selectOption({ location, nextStep }) {
    if (nextStep) setSecondStep(nextStep);
    else onSelect(location);
  }

  const secondStepProps = secondStep?.state
    ? {
        title: `Where in ${secondStep.state}?`,
        searchPlaceholder: 'Search, or type your town',
        searchOptions: (text) => listTownOptions(locations, text, { ...secondStep, isCityRequired }),
      }
    : {
        title: `Which state is ${secondStep?.city} in?`,
        searchPlaceholder: 'Search states',
        searchOptions: (text) => listStateOptions(locations, text, secondStep),
      };
  return (
    <>
      <SearchSelectSheet
        {...{ isOpen, title, onClose }}
        searchPlaceholder="State, city or area"
        searchOptions={(text) => listCountryOptions(locations, text, { clearLabel })}
        onSelect={selectOption}
      />
      <SearchSelectSheet
        {...secondStepProps}
        isOpen={secondStep !== null}
        onSelect={selectOption}
        onClose={() => setSecondStep(null)}
      />
    </>
  );
}

/** `onSelect` receives `{ state, city }`, with a null city for a whole state, or null for the whole country. */
export function LocationFilterSheet(props) {
  return <LocationSheet title="Location" clearLabel="All of Nigeria" {...props} />;
}
