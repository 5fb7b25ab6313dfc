package observation

import "veldmark/server/internal/tabular"

const (
	columnScientificName = iota
	columnLatitude
	columnLongitude
	columnDate
	columnGBIFID
	columnOccurrenceID
	columnID
	columnAcceptedName
	columnVerbatimName
	columnAccuracy
	columnIsObscured
	columnGeoprivacy
	columnTaxonGeoprivacy
	columnInformationWithheld
	columnDataGeneralizations
	columnIsCaptive
	columnEstablishmentMeans
	columnDegreeOfEstablishment
	columnBasisOfRecord
	columnOccurrenceStatus
	columnIndividualCount
)

// recordColumns names each column as Darwin Core and GBIF do, then as iNaturalist does.
var recordColumns = []tabular.Column{
	columnScientificName: {Names: []string{"scientificName", "species"}, IsRequired: true},
	columnLatitude:       {Names: []string{"decimalLatitude", "latitude"}, IsRequired: true},
	columnLongitude:      {Names: []string{"decimalLongitude", "longitude"}, IsRequired: true},
	columnDate:           {Names: []string{"eventDate", "observed_on"}, IsRequired: true},

	columnGBIFID:       {Names: []string{"gbifID"}},
	columnOccurrenceID: {Names: []string{"occurrenceID"}},
	columnID:           {Names: []string{"id"}},
	columnAcceptedName: {Names: []string{"species", "acceptedNameUsage", "taxon_species_name"}},
	columnVerbatimName: {Names: []string{"verbatimScientificName"}},
	columnAccuracy: {
		Names: []string{"coordinateUncertaintyInMeters", "public_positional_accuracy", "positional_accuracy"},
	},

	columnIsObscured:          {Names: []string{"coordinates_obscured"}},
	columnGeoprivacy:          {Names: []string{"geoprivacy"}},
	columnTaxonGeoprivacy:     {Names: []string{"taxon_geoprivacy"}},
	columnInformationWithheld: {Names: []string{"informationWithheld"}},
	columnDataGeneralizations: {Names: []string{"dataGeneralizations"}},

	columnIsCaptive:             {Names: []string{"captive_cultivated"}},
	columnEstablishmentMeans:    {Names: []string{"establishmentMeans"}},
	columnDegreeOfEstablishment: {Names: []string{"degreeOfEstablishment"}},
	columnBasisOfRecord:         {Names: []string{"basisOfRecord"}},

	columnOccurrenceStatus: {Names: []string{"occurrenceStatus"}},
	columnIndividualCount:  {Names: []string{"individualCount"}},
}
