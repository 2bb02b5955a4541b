import { SelectField } from '@components/organisms/forms/SelectField';
import { useFormField } from '@hooks/forms/useFormField';
import { useMemberOptions } from './MemberPickerSheet';

/** The form value is a user id. The sheet has search once the team is large. */
export function MemberField({ name, ...fieldProps }) {
  const options = useMemberOptions(useFormField(name).value);
  return <SelectField name={name} options={options} {...fieldProps} />;
}
