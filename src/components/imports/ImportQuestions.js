import { LIST_ANSWERS_BY_FIELD } from '../../text/imports';
import { Banner } from '../ui/Banner';
import { RadioOption } from '../ui/RadioOption';

/** Asks what the file leaves ambiguous. An answered question stays, so that it can be corrected. */
export function ImportQuestions({ questions = {}, answers = {}, onAnswer }) {
  return Object.entries(questions).map(([fieldName, { message, params }]) => (
    <Banner
      key={fieldName}
      tone={answers[fieldName] ? 'neutral' : 'warning'}
      icon="help-circle"
      title={message}
    >
      {LIST_ANSWERS_BY_FIELD[fieldName](params).map(({ value, ...optionProps }) => (
        <RadioOption
          key={value}
          isSelected={answers[fieldName] === value}
          onPress={() => onAnswer(fieldName, value)}
          {...optionProps}
        />
      ))}
    </Banner>
  ));
}
