package: api
output: api.gen.go
generate:
  models: true
  fiber-v3-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
