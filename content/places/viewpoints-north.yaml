- id: nwamanzi-lookout
  name: N'wamanzi Lookout
  type: viewpoint
  label: Lookout
  lat: -24.01706
  lon: 31.66750
  otherNames: [Nwamanzi]

- id: olifants-lookout
  name: Olifants Lookout
  type: viewpoint
  label: Lookout
  lat: -23.98206
  lon: 31.77481
  nameMeaning:
    text: After the Olifants River, whose name means “elephants”.
    language: Afrikaans
    source: https://www.voyagemozambique.fr/guide-mozambique/hebergement/olifants-main-camp

- id: sable-hide
  name: Sable Hide
  type: viewpoint
  label: Hide
  lat: -23.93959
  lon: 31.23926
  otherNames: [Sable Dam Hide]
  accessNote: Open to everyone by day, and booked as a sleep-over hide at night.

- id: matambeni-hide
  name: Matambeni Hide
  type: viewpoint
  label: Hide
  lat: -23.83866
  lon: 31.61318

- id: longwe-lookout
  name: Longwe Lookout
  type: viewpoint
  label: Lookout
  lat: -23.82978
  lon: 31.64205

- id: shimuwini-hide
  name: Shimuwini Hide
  type: viewpoint
  label: Hide
  lat: -23.71550
  lon: 31.26666
  accessNote: Inside Shimuwini camp, for its overnight guests only.
  nameMeaning:
    text: >-
      “At the baobab”. Several grow along the road to the camp.
    language: Tsonga
    source: https://www.roxannereid.co.za/blog/shimuwini-bushveld-camp-kruger-national-park

- id: tsendze-confluence-lookout
  name: Tsendze Confluence Lookout
  type: viewpoint
  label: Lookout
  lat: -23.58330
  lon: 31.44453
  nameMeaning:
    text: After the Tsendze River, whose name is given as “the one with many bends”.
    language: Probably Tsonga
    source: http://www.thekruger.com/mopani/tshongololos142.htm

- id: shipandani-hide
  name: Shipandani Hide
  type: viewpoint
  label: Hide
  lat: -23.53007
  lon: 31.40981
  accessNote: Open to everyone by day, and booked as a sleep-over hide at night.

- id: pioneer-hide
  name: Pioneer Hide
  type: viewpoint
  label: Hide
  lat: -23.52647
  lon: 31.39718
  otherNames: [Pioneer Dam Hide]

- id: shibavantsengele-lookout
  name: Shibavantsengele Lookout
  type: viewpoint
  label: Lookout
  lat: -23.41466
  lon: 31.54169

- id: nyawutsi-hide
  name: Nyawutsi Hide
  type: viewpoint
  label: Hide
  lat: -23.28385
  lon: 31.53211

- id: tshanga-lookout
  name: Tshanga Lookout
  type: viewpoint
  label: Lookout
  lat: -23.22682
  lon: 31.23338
  nameMeaning:
    text: The word means “kraal”, a pen for livestock.
    language: Tsonga
    source: https://github.com/MrMaceke/Xitsonga-Web-maste/blob/master/Xitsonga-Web/open/data.json

- id: red-rocks
  name: Red Rocks
  type: viewpoint
  label: Lookout
  lat: -23.17427
  lon: 31.30617
  otherNames: [Ribyenera-ra-Gudzani]
  nameMeaning:
    text: For the great slab of red sandstone that the Shingwedzi River has laid bare.
    language: English
    source: https://ingrids-welt.de/reise/sa/html/knp_nordbateleur.htm

- id: kanniedood-lookout
  name: Kanniedood Lookout
  type: viewpoint
  label: Lookout
  lat: -23.14150
  lon: 31.45701
  otherNames: [Kanniedood Dam]
  nameMeaning:
    text: >-
      “Cannot die”.
    language: Afrikaans
    source: https://www.krugerpark.co.za/Self_Drive_in_the_The_North-travel/explore-kruger-park-around-shingwedzi.html
  history:
    text: >-
      Kanniedood Dam was built in 1978, 9 km downstream of Shingwedzi camp. It was demolished in
      2018 as part of a rehabilitation project.
    source: https://af.wikipedia.org/wiki/Shingwedzi

- id: sirheni-hide
  name: Sirheni Hide
  type: viewpoint
  label: Hide
  lat: -22.94774
  lon: 31.22275
  accessNote: Inside Sirheni camp, for its overnight guests only.
  nameMeaning:
    text: >-
      “Burial place”, said to refer to an elephant graveyard near the camp.
    language: Tsonga
    source: http://africawild-forum.com/viewtopic.php?f=35&t=7369

- id: dzundzwini-lookout
  name: Dzundzwini Lookout
  type: viewpoint
  label: Lookout
  lat: -22.77154
  lon: 31.16368
  otherNames: [Dzundwini]
  nameMeaning:
    text: >-
      “At the chief's field”: land that belonged to a chief and was tilled for him by his people.
    language: Tsonga
    source: https://krugerhistory.com/category/camps/punda-maria/

- id: thulamila-lookout
  name: Thulamila Lookout
  type: viewpoint
  label: Lookout
  lat: -22.72239
  lon: 31.00365

- id: punda-maria-hide
  name: Punda Maria Hide
  type: viewpoint
  label: Hide
  lat: -22.69324
  lon: 31.01738
  accessNote: Inside Punda Maria camp, on the fence of the campsite.
