package content

import (
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"

	"veldmark/server/internal/validation"
)

var fieldValidator = newFieldValidator()

func newFieldValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("yaml") })
	err := errors.Join(
		validate.RegisterValidation("notblank", validators.NotBlank),
		validate.RegisterValidation("slug", newPatternRule(`^[a-z0-9]+(-[a-z0-9]+)*$`)),
		validate.RegisterValidation("time_of_day", newPatternRule(`^([01]\d|2[0-3]):[0-5]\d$`)),
	)
	if err != nil {
		panic(err)
	}
	return validate
}

func newPatternRule(pattern string) validator.Func {
	expression := regexp.MustCompile(pattern)
	return func(field validator.FieldLevel) bool { return expression.MatchString(field.Field().String()) }
}

// checkFields applies the validate tags of entry.
func checkFields(entry any, origin Origin, report *validation.Report) {
	fieldErrors, _ := errors.AsType[validator.ValidationErrors](fieldValidator.Struct(entry))
	for _, fieldError := range fieldErrors {
		_, keyPath, _ := strings.Cut(fieldError.Namespace(), ".")
		report.Addf(origin.LocateKey(keyPath), "%s %s", keyPath, describeFieldError(fieldError))
	}
}

func describeFieldError(fieldError validator.FieldError) string {
	value := fmt.Sprint(fieldError.Value())
	switch fieldError.Tag() {
	case "oneof":
		return fmt.Sprintf("%q is not one of: %s", value, fieldError.Param())
	case "slug":
		return fmt.Sprintf("%q must consist of a-z, 0-9 and single hyphens", value)
	case "datetime":
		return fmt.Sprintf("%q is not a date in the format YYYY-MM-DD", value)
	case "time_of_day":
		return fmt.Sprintf("%q is not a time in the format HH:MM", value)
	case "gt":
		return fmt.Sprintf("%s must be greater than %s", value, fieldError.Param())
	case "unique":
		return value + " has a duplicate value"
	case "required_if":
		return "is required for " + strings.ToLower(fieldError.Param())
	case "excluded_if":
		return "must be omitted for " + strings.ToLower(fieldError.Param())
	default:
		return "is required"
	}
}
