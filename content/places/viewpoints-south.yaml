- id: gardenia-hide
  name: Gardenia Hide
  type: viewpoint
  label: Hide
  lat: -25.37370
  lon: 31.60763
  nameMeaning:
    text: >-
      After the gardenia trees of the area, covered in cream and yellow flowers in spring.
    language: English
    source: http://pathfinda.com/en/kruger-national-park/southern-region/attractions/gardenia-hide

- id: mlambane-lookout
  name: Mlambane Lookout
  type: viewpoint
  label: Lookout
  lat: -25.36832
  lon: 31.55448

- id: hippo-pool
  name: Hippo Pool
  type: viewpoint
  label: Lookout
  lat: -25.36701
  lon: 31.86890
  otherNames: [Hippo Pools]
  accessNote: Leave your vehicle only when a ranger is on duty to escort you.
  history:
    text: >-
      A rock beside the river here carries old paintings. The great flood of 2000 scoured most of
      them away, leaving two antelope.
    source: https://www.southafricalogue.com/great-african-outdoors/safari/kruger-get-out-point-hippo-pool.html

- id: biyamiti-hide
  name: Biyamiti Hide
  type: viewpoint
  label: Hide
  lat: -25.30676
  lon: 31.71138
  accessNote: Inside Biyamiti camp, for its overnight guests only.
  nameMeaning:
    text: >-
      After the Biyamiti River. One reading is “a fence of sharpened wooden stakes”, but the
      translation is uncertain.
    language: Tsonga
    source: https://bushsnob.com/tag/biyamiti-bush-camp

- id: ntandanyathi-hide
  name: Ntandanyathi Hide
  type: viewpoint
  label: Hide
  lat: -25.20733
  lon: 31.95958
  otherNames: [Nthandanyathi]

- id: mathekenyane
  name: Mathekenyane
  type: viewpoint
  label: Lookout
  lat: -25.06730
  lon: 31.55166
  otherNames: [Granokop]
  nameMeaning:
    text: The jigger, a tiny flea that burrows into the skin of the feet.
    language: Tsonga
    source: http://anyflip.com/mand/ihlg/basic/51-99

- id: lake-panic
  name: Lake Panic Hide
  type: viewpoint
  label: Hide
  lat: -24.98132
  lon: 31.56609
  nameMeaning:
    text: >-
      Soon after the dam was finished, in about 1975, a cloudburst raised fears that the wall would
      burst.
    language: English
    source: http://www.thekruger.com/skukuza/skukuza3.htm

- id: nkumbe-lookout
  name: Nkumbe Lookout
  type: viewpoint
  label: Lookout
  lat: -24.85741
  lon: 31.89477

- id: nwamuriwa-lookout
  name: N'wamuriwa Lookout
  type: viewpoint
  label: Lookout
  lat: -24.85000
  lon: 31.89455
  otherNames: [N'wamuriva]
  nameMeaning:
    text: >-
      N'wamuriwa, the big hill east of Tshokwane, carries the name of someone who lived here long
      ago.
    language: Tsonga
    source: https://www.krugerpark.co.za/kruger-park-news-know-your-park-whats-in-a-name-25487.html

- id: orpen-dam-lookout
  name: Orpen Dam Lookout
  type: viewpoint
  label: Lookout
  lat: -24.79184
  lon: 31.89793
  nameMeaning:
    text: After the Orpens, the couple who gave seven farms to the park.
    language: English
    source: http://pathfinda.com/en/kruger-national-park/central-region/attractions/orpen-dam

- id: talamati-hide
  name: Talamati Hide
  type: viewpoint
  label: Hide
  lat: -24.55615
  lon: 31.55628
  accessNote: Inside Talamati camp, for its overnight guests only.
  nameMeaning:
    text: >-
      “Plenty of water”. The riverbed is usually dry, but the clay below holds water like a sponge.
    language: Tsonga
    source: http://africawild-forum.com/viewtopic.php?f=35&t=7369

- id: sweni-hide
  name: Sweni Hide
  type: viewpoint
  label: Hide
  lat: -24.47360
  lon: 31.97311
  nameMeaning:
    text: After the Sweni River, whose name is said to mean “to shut the eyes tight”.
    language: Probably Tsonga
    source: http://www.thekruger.com/satara/satara3.htm

- id: tamboti-hide
  name: Tamboti Hide
  type: viewpoint
  label: Hide
  lat: -24.45513
  lon: 31.40326
  accessNote: Inside Tamboti camp, for its overnight guests only.
  nameMeaning:
    text: The name of a tree, which is umThombothi in Zulu.
    language: English
    source: https://pza.sanbi.org/spirostachys-africana

- id: bobbejaankrans
  name: Bobbejaankrans
  type: viewpoint
  label: Lookout
  lat: -24.40686
  lon: 31.57248
  nameMeaning:
    text: >-
      “Baboon cliff”.
    language: Afrikaans
    source: https://pathfinda.com/af/roetes/nasionale-parke/nasionale-krugerwildtuin-teerpaaie/h7

- id: timbavati-river-lookout
  name: Timbavati River Lookout
  type: viewpoint
  label: Lookout
  lat: -24.40606
  lon: 31.52370
  nameMeaning:
    text: After the Timbavati River, whose name is said to mean “brackish water”.
    language: Tsonga
    source: http://pathfinda.com/fr/itineraires/parcs-nationaux/parc-national-kruger-top-10-itineraires/drive-1

- id: ratel-pan-hide
  name: Ratel Pan Hide
  type: viewpoint
  label: Hide
  lat: -24.24206
  lon: 31.64276
  otherNames: [Ratelpan]
  nameMeaning:
    text: >-
      “Honey badger pan”, named by Jim Meiring, who drilled many of the park's boreholes.
    language: Afrikaans
    source: http://www.thekruger.com/olifants/olifants4.htm
