- id: stevenson-hamilton-memorial
  name: Stevenson-Hamilton Memorial
  type: historical
  label: Memorial
  lat: -25.10399
  lon: 31.59766
  otherNames: [Shirimantanga]
  nameMeaning:
    text: >-
      The koppie is called Shirimantanga, literally “early gardener”, though it probably recalls an
      early inhabitant of that name.
    language: Tsonga
    source: https://www.krugerpark.co.za/kruger-park-news-know-your-park-whats-in-a-name-25487.html
  history:
    text: >-
      On 10 April 1979 the ashes of Colonel James Stevenson-Hamilton and his wife were scattered on
      this lone koppie by their daughter, Anne Doyle. A plaque on a boulder honours the couple's
      part in building up the park.
    source: https://www.krugerpark.co.za/kruger-park-news-know-your-park-whats-in-a-name-25487.html
