# A route lists landmarks in downstream order, separated by commas.
- name: Limpopo River
  route: >-
    Limpopo at Madimbo, Bubi confluence, Limpopo at Banyini Pan, Limpopo at Makwadzi Pan, Limpopo at
    Mapimbi Pan, Crooks' Corner, Limpopo at Dumela, Mwenezi confluence, Limpopo at Mapai, Limpopo at
    Combomune
- name: Luvuvhu River
  route: >-
    Luvuvhu at Xikundu, Luvuvhu at Mhinga, Luvuvhu at Dongadziva, Luvuvhu at Makuya, Madzaringwe
    confluence, Mutale confluence, Nkovakulu confluence, Luvuvhu at Thulamela, Luvuvhu Bridge,
    Luvuvhu at Pafuri, Crooks' Corner
- name: Shingwedzi River
  route: >-
    Shingwedzi at Altein, Shingwedzi at Shangoni, Nkayeni confluence, Silwervis Dam, Tshanga
    confluence, Shingwedzi at Red Rocks, Nkokodzi confluence, Shingwedzi at Shipirivirhi, Shingwedzi
    causeway, Shingwedzi Bridge, Shingwedzi at the rest camp, Shingwedzi at Mbuhle, Kanniedood Dam,
    N'wamayimani confluence, Dzombo confluence, Shingwedzi at Chimangue, Shingwedzi at Makandazulo,
    Shingwedzi at Bingo, Shingwedzi mouth
- name: Mphongolo
  route: >-
    Mphongolo source, Xilalani confluence, Sirheni Dam, Xixa confluence, Mhlamhala confluence,
    Phugwane confluence, Nkulumbeni confluence, Mphongolo at Lamont, Shingwedzi Bridge
- name: Phugwane
  route: >-
    Phugwane source, Maguweni confluence, Maxadya confluence, Phugwane at Wik-en-Weeg, Phugwane
    confluence
- name: Letaba River
  route: >-
    Molototsi confluence, Klein Letaba confluence, Baderukwe confluence, Nhlarhweni confluence,
    Letaba at Shimuwini, Letaba H14 bridge, Kuxumba confluence, Mingerhout Dam, Tsendze confluence,
    Letaba Bridge, Letaba at the S95 loop, Mahundzi confluence, Letaba at Matambeni, Engelhard Dam,
    Mpfuleni confluence, Masaka confluence, Munywanini confluence, Xinombyeni confluence, Letaba
    confluence
- name: Klein Letaba
  route: >-
    Klein Letaba at Giyani, Nsami confluence, Klein Letaba at Mahlangeni north, Byashishi
    confluence, Klein Letaba at Mahlangeni, Klein Letaba confluence
- name: Tsendze
  route: >-
    Tsendze source, Shongololo confluence, Pioneer Dam, Tsendze at Shipandani, Tsendze at Mooiplaas,
    Shabarumbe confluence, Kaleka confluence, Tsendze confluence
- name: Olifants River
  route: >-
    Olifants at Mica, Mohlabetsi confluence, Selati confluence, Olifants at Mamba Weir, Klaserie
    confluence, Tshutshi confluence, Misumani confluence, Mvubu confluence, Kayingwe confluence,
    Olifants at N'wamanzi, Timbavati confluence, Olifants Bridge, Balule causeway, Olifants at the
    rest camp, Olifants at the lookout, Letaba confluence, Bangu confluence, Olifants Gorge,
    Mhalamhala confluence, Olifants at Massingir, Shingwedzi mouth
- name: Timbavati
  route: >-
    Timbavati source, Sesete confluence, Timbavati at Orpen, Timbavati at Maroela, Makukutswana
    confluence, Timbavati at Bobbejaankrans, Phelwana confluence, Timbavati at Girivana, Brakspruit
    confluence, Sand Spruit confluence, Piet Grobler Dam, Timbavati at Roodewal, Timbavati
    confluence
- name: N'wanetsi
  route: >-
    N'wanetsi source, N'wanetsi Bridge, N'wanetsi at Shibotwana, Mavumbye confluence, Gudzani
    confluence, Sweni confluence, N'wanetsi at Mapulanguene, N'wanetsi at Macaene
- name: Sweni
  route: >-
    Sweni source, Sweni at Welverdiend, Sweni Bridge, Sweni at Milaleni, Sweni at the hide, Sweni
    confluence
- name: N'waswitsontso
  route: >-
    N'waswitsontso source, N'waswitsontso S140 crossing, Kolwana confluence, N'waswitsontso at
    Mondzweni, Miluwati confluence, Mhisana confluence, N'waswitsontso at the baobab, Ripape
    confluence, N'waswitsontso at Tshokwane, Orpen Dam wall, Metsimetsi confluence, Haruxu
    confluence, N'waswitsontso at Machatuine
- name: Sand River
  route: >-
    Sand at Thulamahashe, Manyeleti confluence, Maxipiri confluence, Sand at Toulon, Sand Bridge,
    Mutlumuvi confluence, Sand confluence
- name: Sabie River
  route: >-
    Sabie at the town, Mac Mac confluence, Marite confluence, Sabie at Albasini, Saringwa
    confluence, Mtshawu confluence, Nyamundwa confluence, Mashukele confluence, Sabie at Paul Kruger
    Gate, Sabie at Tinga, N'waswitshaka confluence, Sabie causeway, Sand confluence, Sabie
    high-water bridge, Awunagama confluence, Sabie at Nkuhlu, Mahungwana confluence, N'watimhiri
    confluence, Salitjie confluence, Sabie at Lower Sabie, Lower Sabie bridge, Mativuhlungu
    confluence, Mnondozi confluence, Sabie Gorge, Sabie at Corumana
- name: N'waswitshaka
  route: >-
    N'waswitshaka source, Mlaleni confluence, Manyahule confluence, Mathekenyane confluence, Msimuki
    confluence, N'waswitshaka confluence
- name: Crocodile River
  route: >-
    Nels confluence, Witrivier confluence, Kaap confluence, Nsikazi confluence, Mhlumeni confluence,
    Crocodile at Malelane Gate, Matjulu confluence, Timfenheni confluence, Mlambane confluence,
    Crocodile at Hectorspruit, Lwakahle confluence, Crocodile at Marloth Park west, Biyamiti
    confluence, Crocodile at Marloth Park east, Crocodile at Hippo Pool, Crocodile Bridge causeway,
    Vurhami confluence, Mpanamana confluence, Komati confluence, Komati at Moamba
- name: Biyamiti
  route: >-
    Biyamiti source, Ndhavitavi confluence, Biyamiti at Jock, Biyamiti Weir, Biyamiti at the camp,
    Biyamiti confluence
- name: Mlambane
  route: >-
    Mlambane source, Newu confluence, Mlambane at Ampie, Mlambane at Gardenia, Mlambane confluence
- name: Nsikazi
  route: >-
    Nsikazi at Numbi, Fayi confluence, Mnyeleni confluence, Nsikazi at Luphisi, Nsikazi confluence
